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

/** Pressable only while its group has rows to scroll to. */
function CountTile({
  group,
  taskCount,
  onPress,
}: {
  group: TaskGroup;
  taskCount: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const countText = useAppSelector(selectHasSynced) || taskCount > 0 ? String(taskCount) : '–';
  const label = t(`tasks.groups.${group}`);
  const tileProps = { 'aria-label': `${label}: ${countText}`, style: styles.tile };
  const content = (
    <>
      <AppText variant="screenTitle" color="onHeader" maxFontSizeMultiplier={1.3}>
        {countText}
      </AppText>
      <AppText variant="caption" color="onHeader" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </>
  );
  if (taskCount === 0)
    return (
      <Column accessible {...tileProps}>
        {content}
      </Column>
    );
  return (
    <Touchable {...tileProps} onPress={onPress}>
      {content}
    </Touchable>
  );
}

export function TaskCounts({ groups, onSelect }: TaskCountsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isManager = useAppSelector((state) => selectHasRole(state, 'manager'));
  return (
    <Row>
      {COUNTED_GROUPS.map((countedGroup) => (
        <CountTile
          key={countedGroup}
          group={countedGroup}
          taskCount={groups.find(({ group }) => group === countedGroup)?.processes.length ?? 0}
          onPress={() => onSelect(countedGroup)}
        />
      ))}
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
