import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, type ForegroundColor } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { StatusTag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import type { Process } from '@/domain/processes/process';
import { isSiteDone } from '@/domain/schedules/rounds';
import { useFormatters } from '@/hooks/useFormatters';
import type { PressAction } from '@/hooks/usePressAction';
import { useAppSelector } from '@/hooks/useStore';
import { selectEditRefusal, selectProcessContext, selectSiteLabel } from '@/redux/selectors/processes';
import { selectProcessSyncState } from '@/redux/selectors/syncStatus';
import { createStylesHook } from '@/theme';
import { STATUS_APPEARANCES, type IconName } from '@/theme/appearances';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { SyncTag } from '../shell/SyncTag';
import { selectDeferredSubmit } from './deferredSubmit';
import type { SiteActions } from './useSiteActions';

/** Large enough for a gloved finger, and the same in every state, so that no row moves under it. */
const SITE_ROW_HEIGHT = 88;
const MARK_SIZE = 36;

interface SiteRowProps {
  process: Process;
  actions: SiteActions;
}

function SideButton({
  icon,
  label,
  color = 'text',
  accessibilityLabel,
  onPress,
}: {
  icon: IconName;
  label: string;
  color?: ForegroundColor;
  accessibilityLabel: string;
  onPress: PressAction;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.side, styles.sideButton]}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="caption" color={color} isCentered maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One tap skips the form, so this button is where the earlier defects of a site show. */
function OpenFormButton({
  processId,
  site,
  onPress,
}: {
  processId: string;
  site: string;
  onPress: PressAction;
}): ReactElement {
  const { t } = useTranslation();
  const count = useAppSelector((state) => selectProcessContext(state, processId)?.openDefects?.length ?? 0);
  const exceptionLabel = t('schedules.round.exceptionAt', { site });
  if (count === 0)
    return (
      <SideButton
        icon="create-outline"
        label={t('schedules.round.exception')}
        accessibilityLabel={exceptionLabel}
        onPress={onPress}
      />
    );
  const label = t('schedules.round.openDefects', { count });
  return (
    <SideButton
      icon="construct-outline"
      color="warning"
      label={label}
      accessibilityLabel={`${exceptionLabel}, ${label}`}
      onPress={onPress}
    />
  );
}

function SiteStatus({ process, site }: { process: Process; site: string }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const syncState = useAppSelector((state) => selectProcessSyncState(state, process.id));
  const submitTime = process.history.findLast(({ type }) => type === 'submit')?.deviceTime;
  const isDone = isSiteDone(process);
  const isPending = syncState === 'pending';
  return (
    <Touchable onPress={() => router.navigate(`/processes/${process.id}`)} style={styles.card}>
      <Row style={styles.content}>
        <IconTile
          {...(isDone ? { icon: 'checkmark', hue: 'success' } : STATUS_APPEARANCES[process.status])}
          size={MARK_SIZE}
          isRound
        />
        <Column isFlexible>
          <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {site}
          </AppText>
          <Row isWrapping gap="xs">
            <StatusTag status={process.status} />
            {!isPending && <SyncTag syncState={syncState} />}
          </Row>
        </Column>
      </Row>
      <Column style={styles.side}>
        {isDone && submitTime !== undefined && (
          <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {formatTime(submitTime)}
          </AppText>
        )}
        {isPending && (
          <Column role="img" aria-label={t('sync.rowState.pending')}>
            <Icon name="cloud-upload-outline" color="warning" />
          </Column>
        )}
      </Column>
    </Touchable>
  );
}

export function SiteRow({ process, actions }: SiteRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const site = useAppSelector((state) => selectSiteLabel(state, process));
  const canEdit = useAppSelector((state) => selectEditRefusal(state, process.id) === null);
  const isRecorded = useAppSelector((state) => selectDeferredSubmit(state, process.id) !== undefined);
  const { answerText } = actions;
  // A returned site has a comment to read first.
  if (!canEdit || process.returnComment !== null) return <SiteStatus process={process} site={site} />;

  if (isRecorded) {
    return (
      <Row style={[styles.card, styles.recorded]}>
        <Row style={styles.content}>
          <Icon isFixedSize name="checkmark-circle" size={MARK_SIZE} color="success" />
          <Column isFlexible>
            <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {site}
            </AppText>
            <AppText color="success" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {actions.recordedTexts[process.id]}
            </AppText>
          </Column>
        </Row>
        <SideButton
          icon="arrow-undo-outline"
          label={t('common.undo')}
          accessibilityLabel={t('schedules.round.undoAt', { site })}
          onPress={() => actions.undoSite(process.id)}
        />
      </Row>
    );
  }

  const actionText = answerText ?? t('processes.actions.openForm');
  return (
    <Row style={styles.card}>
      <Touchable
        aria-label={t('schedules.round.record', { site, answer: actionText })}
        onPress={() => (answerText ? actions.recordSite(process.id) : actions.openForm(process.id))}
        style={styles.content}
      >
        <Icon
          isFixedSize
          name={answerText ? 'ellipse-outline' : 'arrow-forward-circle-outline'}
          size={MARK_SIZE}
          color="primary"
        />
        <Column isFlexible>
          <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {site}
          </AppText>
          <AppText color="primary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {actionText}
          </AppText>
        </Column>
      </Touchable>
      {answerText !== null && (
        <OpenFormButton processId={process.id} site={site} onPress={() => actions.openForm(process.id)} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadows, spacing }) => ({
  card: {
    flexDirection: 'row',
    gap: 0,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  recorded: { backgroundColor: colors.tint.success },
  content: {
    flex: 1,
    minHeight: SITE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
  side: { width: 80, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  sideButton: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
