import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import { SheetList } from '@/components/SheetList';

import { TimeEntryRow } from '../TimeEntryRow';
import { useDayList } from '../useDayList';
import type { PersonMonth } from './fetchTeamMonth';

export function PersonMonthSheet({
  person,
  onClose,
}: {
  person: PersonMonth;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const listProps = useDayList(person.entries, (entry) => (
    <TimeEntryRow
      variant="plain"
      entry={entry}
      processLabel={entry.processLabel}
      isOverlapping={person.overlappingIds.has(entry.id)}
    />
  ));
  return (
    <Sheet isTall title={person.name ?? t('common.unknownUser')} onClose={onClose}>
      <SheetList {...listProps} hasRowGap />
    </Sheet>
  );
}
