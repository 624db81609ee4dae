import { computeContentHash } from '@/domain/forms/contentHash';
import { parseValue, signatureSchema, type Signature } from '@/domain/forms/values';
import { joinLabels } from '@/domain/joinLabels';
import { html, type Html } from '@/domain/reports/html';

import {
  prependIntroduction,
  renderBanner,
  renderCaption,
  renderMultiline,
  renderPairs,
  renderSecondary,
  renderSection,
  renderTag,
} from '../document/documentParts';
import { formatTimestamp } from '../document/formatTimestamp';
import { renderImage } from './renderPhotos';
import { listLabelledFields, type ReportContext } from './reportContext';

function renderOutcome(context: ReportContext, signature: Signature | null): Html {
  const { t } = context;
  if (!signature) return renderSecondary(t('reports.pdf.signatures.unsigned'));
  return signature.outcome === 'signed'
    ? renderImage(context, signature.attachmentId, t('reports.pdf.signatures.image'))
    : renderTag({ icon: 'warning', hue: 'warning' }, t(`terms.signatureOutcome.${signature.outcome}`));
}

function renderContentHash({ t }: ReportContext, signedHash: string, currentHash: string): Html {
  return html`<div class="hash caption">
      ${t('reports.pdf.signatures.contentHash')}<code>${signedHash}</code>
    </div>
    ${signedHash !== currentHash && renderBanner({ icon: 'warning', hue: 'danger' }, t('reports.pdf.signatures.outdated'))}`;
}

function renderSigner(context: ReportContext, signature: Signature, currentHash: string): Html {
  return html`<div class="signer">
      <strong>${joinLabels(signature.signerName, signature.signerRole)}</strong>
    </div>
    <div>${formatTimestamp(context, signature.signedAt)}</div>
    ${signature.outcome === 'signed' ? renderContentHash(context, signature.contentHash, currentHash) : renderMultiline(signature.note)}`;
}

export function renderSignatures(context: ReportContext): Html | null {
  const { t, template, values, attachments, sections } = context;
  const currentHash = computeContentHash(template.schema, values, attachments);
  const blocks = sections.flatMap((resolvedSection) => {
    const cards = listLabelledFields(resolvedSection, 'signature').map(({ label, valueKey }) => {
      const signature = parseValue(signatureSchema, values[valueKey]);
      return html`<div class="signature">
        ${renderCaption(label)}
        <div class="signature-area">${renderOutcome(context, signature)}</div>
        ${signature && renderSigner(context, signature, currentHash)}
      </div>`;
    });
    return cards.length > 0
      ? prependIntroduction(resolvedSection.section.description, renderPairs(cards))
      : [];
  });
  return blocks.length > 0 ? renderSection(t('reports.pdf.signatures.title'), blocks) : null;
}
