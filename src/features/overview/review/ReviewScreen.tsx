import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { CardList } from '@/components/CardList';
import { CheckboxRow } from '@/components/CheckboxRow';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { goBack, StackScreen } from '@/components/StackScreen';
import { toggleItem } from '@/domain/collections';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { STATUS_APPEARANCES } from '@/theme/appearances';
import { SPACING } from '@/theme/spacing';

import { FirstSyncGate } from '../../shell/FirstSyncGate';
import { approveProcesses } from './approveProcesses';
import { ReviewRow } from './ReviewRow';
import { selectReviewItems, type ReviewItem } from './reviewSelectors';

/** A later submission has another key, so it does not inherit the selection. */
function getSubmissionKey({ process }: ReviewItem): string {
  return `${process.id}:${process.submissionCount}`;
}

/** With `roundId`, lists only the sites of that round. */
export function ReviewScreen({ roundId }: { roundId?: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const items = useAppSelector(selectReviewItems, shallowEqual).filter(
    ({ process }) => !roundId || process.round?.roundId === roundId,
  );
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const selectableItems = items.filter(({ blocker }) => blocker === null);
  const selectedItems = selectableItems.filter((item) => selectedKeys.includes(getSubmissionKey(item)));
  const count = selectedItems.length;

  async function approveSelection(): Promise<void> {
    const warningCount = selectedItems.filter(
      ({ warnings, impreciseSubmitGps }) => warnings.length > 0 || impreciseSubmitGps,
    ).length;
    const body = t('overview.review.confirmBody');
    const isConfirmed = await confirm({
      ...STATUS_APPEARANCES.approved,
      title: t('overview.review.confirmTitle', { count }),
      body: warningCount > 0 ? `${t('overview.review.warningCount', { count: warningCount })} ${body}` : body,
      confirmLabel: t('processes.actions.approve'),
    });
    if (!isConfirmed) return;
    dispatch(approveProcesses(selectedItems.map(({ process }) => process)));
    setSelectedKeys([]);
    showSuccess(t('overview.review.approved', { count }));
    if (roundId && count === items.length) goBack();
  }

  return (
    <StackScreen
      title={`${t('overview.counts.review')} (${items.length})`}
      footer={
        selectableItems.length > 0 && (
          <PillButton
            isFlexible
            label={t('overview.review.approve', { count })}
            isDisabled={count === 0}
            onPress={approveSelection}
          />
        )
      }
    >
      <CardList
        data={items}
        keyExtractor={getSubmissionKey}
        renderItem={({ item }) => (
          <ReviewRow
            item={item}
            isSelected={selectedItems.includes(item)}
            onToggle={() => setSelectedKeys((keys) => toggleItem(keys, getSubmissionKey(item)))}
          />
        )}
        ListHeaderComponent={
          selectableItems.length > 0 ? (
            <CheckboxRow
              label={t('overview.review.selectAll', { count: selectableItems.length })}
              isChecked={count === selectableItems.length}
              onChange={(isChecked) =>
                setSelectedKeys(isChecked ? selectableItems.map(getSubmissionKey) : [])
              }
              isTrailing
              style={styles.selectAll}
            />
          ) : null
        }
        ListEmptyComponent={
          <FirstSyncGate>
            <EmptyState
              icon="checkmark-done-outline"
              title={t('tasks.empty.review.title')}
              body={t('tasks.empty.review.body')}
            />
          </FirstSyncGate>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  selectAll: { paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
});
