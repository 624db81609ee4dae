import type { TFunction } from 'i18next';

import type { Attachment } from '@/domain/entities/attachment';
import { listFormPhotos } from '@/domain/forms/formAttachments';
import { listFormDefects, sortBySeverity, type FormDefect } from '@/domain/forms/formDefects';
import { resolveForm, type ResolvedField, type ResolvedSection } from '@/domain/forms/resolveForm';
import { groupBy } from '@/domain/collections';
import type { FieldType } from '@/domain/forms/schema';
import { joinLabels } from '@/domain/joinLabels';
import { compareCondition, type ConditionComparison } from '@/domain/previousCondition/compareCondition';
import type { ReportSource } from '@/domain/reports/reportSource';
import type { Formatters } from '@/i18n/formatters';

/** A worker can read only their `own` entries. `unverified` entries were not compared with the server. */
export type TimeEntryCoverage = 'complete' | 'own' | 'unverified';

export interface ReportOptions {
  t: TFunction;
  formatters: Formatters;
  /** Data URIs by attachment ID. An image that is absent gets a placeholder. */
  imagesById: ReadonlyMap<string, string>;
  timeEntryCoverage: TimeEntryCoverage;
  exportedAt: number;
  exporterName: string;
}

export type Numbered<Item> = Item & { number: number };

export interface ReportContext extends ReportSource, ReportOptions {
  sections: ResolvedSection[];
  comparison: ConditionComparison | undefined;
  /** Numbered from most to least severe, and iterated in that order. */
  defectsByKey: ReadonlyMap<string, Numbered<FormDefect>>;
  /** Numbered in form order. */
  photosByKey: ReadonlyMap<string | null, Numbered<Attachment>[]>;
}

function numberItems<Item>(items: Item[]): Numbered<Item>[] {
  return items.map((item, index) => ({ ...item, number: index + 1 }));
}

export function createReportContext(source: ReportSource, options: ReportOptions): ReportContext {
  const { template, values, attachments, previousCondition } = source;
  const sections = resolveForm(template.schema, values);
  const defects = numberItems(sortBySeverity(listFormDefects(template.schema, values)));
  const photos = numberItems(listFormPhotos(template.schema, values, attachments));
  return {
    ...source,
    ...options,
    sections,
    comparison: previousCondition && compareCondition(previousCondition, sections, values),
    defectsByKey: new Map(defects.map((defect) => [defect.valueKey, defect])),
    photosByKey: groupBy(photos, ({ fieldKey }) => fieldKey),
  };
}

/** Returns the visible fields of one type, each with a label that names its section instance. */
export function listLabelledFields(
  { groups }: ResolvedSection,
  type: FieldType,
): (ResolvedField & { label: string })[] {
  return groups.flatMap(({ instance, fields }) =>
    fields
      .filter(({ field }) => field.type === type)
      .map((resolved) => ({ ...resolved, label: joinLabels(instance?.name, resolved.field.label) })),
  );
}

export function getUserName({ t, userNamesById }: ReportContext, userId: string): string {
  return userNamesById[userId] ?? t('common.unknownUser');
}
