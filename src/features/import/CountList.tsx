import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { RECORD_KINDS } from '@/domain/import/columnMapping';
import type { ImportCounts } from '@/domain/import/importCounts';
import type { RecordStatus } from '@/domain/import/planImport';
import type { Hue } from '@/theme/colors';

import { RECORD_APPEARANCES } from './recordAppearances';

const STATUS_HUES: Record<RecordStatus, Hue> = {
  new: 'success',
  changed: 'primary',
  unchanged: 'neutral',
  ambiguous: 'danger',
};

interface CountListProps {
  counts: ImportCounts;
  statuses: readonly RecordStatus[];
}

/** One row for each kind of record that occurs with any of `statuses`. */
export function CountList({ counts, statuses }: CountListProps): ReactElement[] {
  const { t } = useTranslation();
  return RECORD_KINDS.flatMap((kind) => {
    const title = t(`importing.kinds.${kind}`);
    const tags = statuses
      .filter((status) => counts[kind][status] > 0)
      .map((status) => ({
        hue: STATUS_HUES[status],
        label: t(`importing.counts.${status}`, { count: counts[kind][status] }),
      }));
    if (tags.length === 0) return [];
    return (
      <Column key={kind} accessible aria-label={`${title}: ${tags.map(({ label }) => label).join(', ')}`}>
        <ListRow variant="plain" leading={<IconTile {...RECORD_APPEARANCES[kind]} />} title={title}>
          {tags.map((tag) => (
            <Tag key={tag.hue} {...tag} />
          ))}
        </ListRow>
      </Column>
    );
  });
}
