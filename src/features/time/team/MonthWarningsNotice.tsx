import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

import type { TeamMonth } from './fetchTeamMonth';

const MAX_LISTED_NAME_COUNT = 3;

/** Lists the reasons why the totals of `month` may be too low or too high. */
export function MonthWarningsNotice({ month }: { month: TeamMonth }): ReactElement | null {
  const { t } = useTranslation();
  const { people, runningTimerCount, workerNamesWithoutEntries } = month;
  const overlapNames = people
    .filter(({ overlappingIds }) => overlappingIds.size > 0)
    .map(({ name }) => name ?? t('common.unknownUser'));

  function formatNames(allNames: readonly string[]): string {
    const names = allNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
    const unlistedCount = allNames.length - MAX_LISTED_NAME_COUNT;
    return unlistedCount > 0 ? t('time.team.namesAndMore', { names, unlistedCount }) : names;
  }

  const warnings = [
    runningTimerCount > 0 && t('time.team.runningTimers', { count: runningTimerCount }),
    overlapNames.length > 0 && t('time.team.overlaps', { names: formatNames(overlapNames) }),
    // The empty state of a month without entries already says so.
    people.length > 0 &&
      workerNamesWithoutEntries.length > 0 &&
      t('time.team.withoutEntries', { names: formatNames(workerNamesWithoutEntries) }),
  ].filter(Boolean);
  if (warnings.length === 0) return null;
  return <Notice icon="warning-outline" hue="warning" body={warnings.join('\n')} />;
}
