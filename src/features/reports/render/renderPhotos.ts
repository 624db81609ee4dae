import type { Attachment } from '@/domain/entities/attachment';
import { html, type Html, type HtmlContent } from '@/domain/reports/html';

import {
  renderCaption,
  renderIcon,
  renderLabelledRow,
  renderMultiline,
  renderPairs,
} from '../document/documentParts';
import type { Numbered, ReportContext } from './reportContext';

export function renderImage({ t, imagesById }: ReportContext, attachmentId: string, label: string): Html {
  const dataUri = imagesById.get(attachmentId);
  return dataUri
    ? html`<img src="${dataUri}" alt="${label}" />`
    : html`<div class="placeholder">
        ${renderIcon('image-outline')}${t('reports.pdf.missingImage', { label })}
      </div>`;
}

function renderPhoto(context: ReportContext, { id, number, caption, createdAt }: Numbered<Attachment>): Html {
  const { t, formatters } = context;
  const label = t('reports.pdf.photo', { number });
  return html`<figure>
    ${renderImage(context, id, label)}
    <figcaption>
      <strong>${label}</strong> ${caption && renderMultiline(caption)}
      ${renderCaption(t('reports.pdf.photoAddedAt', { time: formatters.formatDateTime(createdAt) }))}
    </figcaption>
  </figure>`;
}

/** Renders an item with the photos of `valueKey` beside its label. */
export function renderRowWithPhotos(
  context: ReportContext,
  valueKey: string,
  label: HtmlContent,
  content?: HtmlContent,
): Html[] {
  const photos = (context.photosByKey.get(valueKey) ?? []).map((photo) => renderPhoto(context, photo));
  const [firstPair, ...otherPairs] = renderPairs(photos);
  return [
    renderLabelledRow(label, [content, firstPair]),
    ...otherPairs.map((pair) => renderLabelledRow(null, pair)),
  ];
}
