import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { goBack } from '@/components/StackScreen';
import type { Process } from '@/domain/processes/process';
import { getRoundProgress } from '@/domain/schedules/rounds';
import { useAppSelector } from '@/hooks/useStore';
import { selectCurrentUser, selectHasRole } from '@/redux/selectors/session';

import { isRoundComplete, selectHasEditableSite, selectReceivedCount } from './roundSelectors';

function RoundReceipt({
  receivedCount,
  siteCount,
}: {
  receivedCount: number;
  siteCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const isReceived = receivedCount >= siteCount;
  return (
    <Column isFlexible gap="md">
      <Notice
        icon={isReceived ? 'cloud-done-outline' : 'cloud-upload-outline'}
        hue={isReceived ? 'success' : 'warning'}
        title={t('schedules.round.received', { receivedCount, siteCount })}
        body={isReceived ? undefined : t('schedules.round.remainder')}
      />
      <PillButton label={t('common.done')} onPress={goBack} />
    </Column>
  );
}

function ReviewButton({ roundId, count }: { roundId: string; count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <PillButton
      isFlexible
      icon="checkmark-done-outline"
      label={t('schedules.round.review', { count })}
      onPress={() => router.navigate({ pathname: '/overview/review', params: { roundId } })}
    />
  );
}

/** Returns the next step once the user has no site to record: a manager's review, or the assignee's receipt. */
export function useRoundFooter(roundId: string, sites: readonly Process[]): ReactElement | null {
  const userId = useAppSelector(selectCurrentUser).id;
  const isManager = useAppSelector((state) => selectHasRole(state, 'manager'));
  const hasEditableSite = useAppSelector((state) => selectHasEditableSite(state, roundId));
  const receivedCount = useAppSelector((state) => selectReceivedCount(state, roundId));
  const { doneCount, siteCount } = getRoundProgress(sites);
  const submittedCount = sites.filter(({ status }) => status === 'submitted').length;
  if (hasEditableSite) return null;
  if (isManager && submittedCount > 0 && receivedCount >= doneCount)
    return <ReviewButton roundId={roundId} count={submittedCount} />;
  if (isRoundComplete(sites) && sites.some(({ assigneeId }) => assigneeId === userId))
    return <RoundReceipt receivedCount={receivedCount} siteCount={siteCount} />;
  return null;
}
