import type { FieldGroup, ResolvedField, ResolvedSection } from '@/domain/forms/resolveForm';
import { checklistItemSchema, isLowerReading, meterReadingSchema, parseValue } from '@/domain/forms/values';
import { joinLabels } from '@/domain/joinLabels';
import { html, type Html, type HtmlContent } from '@/domain/reports/html';
import { formatAnswer } from '@/i18n/formatAnswer';
import { RATING_APPEARANCES } from '@/theme/appearances';

import {
  joinLastBlocks,
  prependHeading,
  prependIntroduction,
  renderBanner,
  renderCaption,
  renderLabelledRow,
  renderMultiline,
  renderNote,
  renderPairs,
  renderSecondary,
  renderSection,
  renderTag,
  renderUnbreakable,
} from '../document/documentParts';
import { renderDefectDetails } from './renderDefects';
import { renderRowWithPhotos } from './renderPhotos';
import { renderPreviousAnswer } from './renderSiteHistory';
import type { ReportContext } from './reportContext';

/** A checklist of up to this many items fills about a third of a page. */
const MAX_UNBREAKABLE_ITEM_COUNT = 20;

function renderRating({ t, values, defectsByKey }: ReportContext, itemKey: string): Html {
  const rating = parseValue(checklistItemSchema, values[itemKey])?.rating;
  if (!rating) return renderCaption(t('reports.pdf.notRated'));
  const number = defectsByKey.get(itemKey)?.number;
  const label = number ? t('reports.pdf.defects.numbered', { number }) : t(`terms.rating.${rating}`);
  return renderTag(RATING_APPEARANCES[rating], label);
}

function renderChecklist(context: ReportContext, { field, itemKeys }: ResolvedField): Html[] {
  const items = itemKeys.map(
    (itemKey, itemIndex) =>
      html`<div class="row">
        <div>${field.options?.[itemIndex]}${renderPreviousAnswer(context, itemKey)}</div>
        ${renderRating(context, itemKey)}
      </div>`,
  );
  // Items at the top of a page would not say which room they belong to.
  const blocks =
    items.length > MAX_UNBREAKABLE_ITEM_COUNT ? renderPairs(items) : [renderUnbreakable(renderPairs(items))];
  return [
    ...prependHeading(html`<h4>${field.label}</h4>`, blocks),
    ...renderDefectDetails(context, itemKeys),
  ];
}

function renderPreviousReading({ t, formatters, values }: ReportContext, valueKey: string): HtmlContent {
  const answer = parseValue(meterReadingSchema, values[valueKey]);
  if (!answer || answer.previousReading === null) return null;
  return [
    renderCaption(
      t('reports.pdf.previousReading', { reading: formatters.formatDecimal(answer.previousReading) }),
    ),
    isLowerReading(answer) &&
      renderBanner({ icon: 'warning', hue: 'warning' }, t('reports.pdf.lowerReading'), answer.comment),
  ];
}

function renderAnswer({ t, formatters, values }: ReportContext, { field, valueKey }: ResolvedField): Html {
  const answer = formatAnswer(t, formatters, field, values[valueKey]);
  return answer === null ? renderSecondary(t('reports.pdf.noEntry')) : renderMultiline(answer);
}

function renderField(context: ReportContext, resolvedField: ResolvedField, instanceName?: string): Html[] {
  const { field, valueKey, itemKeys } = resolvedField;
  if (field.type === 'checklist') return renderChecklist(context, resolvedField);
  if (field.type === 'defect_list' && itemKeys.length > 0) {
    return prependHeading(html`<h4>${field.label}</h4>`, renderDefectDetails(context, itemKeys));
  }
  if (context.photosByKey.has(valueKey)) {
    // A photo often starts a page, where the heading of its instance is out of sight.
    return renderRowWithPhotos(context, valueKey, joinLabels(instanceName, field.label));
  }
  const renderPrevious = field.type === 'meter_reading' ? renderPreviousReading : renderPreviousAnswer;
  return [
    renderLabelledRow(field.label, [renderAnswer(context, resolvedField), renderPrevious(context, valueKey)]),
  ];
}

function isSignature({ field }: ResolvedField): boolean {
  return field.type === 'signature';
}

function renderGroup(context: ReportContext, { instance, fields }: FieldGroup): Html[] {
  const blocks = fields
    .filter((field) => !isSignature(field))
    .flatMap((field) => renderField(context, field, instance?.name));
  return instance ? prependHeading(html`<h3>${instance.name}</h3>`, joinLastBlocks(blocks)) : blocks;
}

/** Signatures follow the sections. The description of a section with signatures is their declaration. */
export function renderFormSection(context: ReportContext, { section, groups }: ResolvedSection): Html | null {
  const hasSignatures = groups.some(({ fields }) => fields.some(isSignature));
  const answerBlocks =
    groups.length > 0
      ? groups.flatMap((group) => renderGroup(context, group))
      : [renderNote(context.t('reports.pdf.noEntry'))];
  const blocks = hasSignatures ? answerBlocks : prependIntroduction(section.description, answerBlocks);
  return blocks.length > 0 ? renderSection(section.title, blocks) : null;
}
