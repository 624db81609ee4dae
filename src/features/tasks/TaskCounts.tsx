import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { RoundIconButton } from '@/components/RoundIconButton';
import { Touchable } from '@/components/Touchable';
import type { groupTasks, TaskGroup } from '@/domain/processes/taskGroups';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasRole } from '@/redux/selectors/session';
import { selectHasSynced } from '@/redux/selectors/syncStatus';
import { createStylesHook } from '@/theme';

const COUNTED_GROUPS = ['due_today', 'overdue', 'upcoming'] as const;

interface TaskCountsProps {
  groups: ReturnType<typeof groupTasks>;
  onSelect: (group: TaskGroup) => void;
}

export function TaskCounts({ groups, onSelect }: TaskCountsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSynced = useAppSelector(selectHasSynced);
  const isManager = useAppSelector((state) => selectHasRole(state, 'manager'));
  return (
    <Row>
      {COUNTED_GROUPS.map((countedGroup) => {
        const taskCount =
          groups.find(({ group }) => group === countedGroup)?.processes.length ?? (hasSynced ? 0 : '–');
        const label = t(`tasks.groups.${countedGroup}`);
        return (
          <Touchable
            key={countedGroup}
            aria-label={`${label}: ${taskCount}`}
            onPress={() => onSelect(countedGroup)}
            style={styles.tile}
          >
            <AppText variant="screenTitle" color="onHeader" maxFontSizeMultiplier={1.3}>
              {taskCount}
            </AppText>
            <AppText variant="caption" color="onHeader" isCentered maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
      {isManager && (
        <Column style={styles.overviewButton}>
          <RoundIconButton
            icon="stats-chart"
            variant="header"
            label={t('overview.title')}
            onPress={() => router.navigate('/overview')}
          />
        </Column>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  // The touch target is wider than the circle, and must not narrow the tiles.
  overviewButton: { marginHorizontal: -spacing.xs },
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.headerControl,
  },
}));
