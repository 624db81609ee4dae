import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/redux/selectors/syncStatus';
import { createStylesHook, useTheme } from '@/theme';
import type { IconName } from '@/theme/appearances';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { selectThreadRefusal } from '../threadSelectors';
import { MessageComposer, type MessageComposerProps } from './MessageComposer';

function ToolbarHint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-live="polite" style={styles.hint}>
      <Icon name={icon} size={16} color="warning" />
      <AppText
        variant="caption"
        color="warning"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.hintText}
      >
        {text}
      </AppText>
    </Row>
  );
}

/** Holds the composer, or the reason why the thread is read-only. */
export function ThreadToolbar({ processId, onSent }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const isOffline = useAppSelector(selectIsOffline);
  const refusal = useAppSelector((state) => selectThreadRefusal(state, processId));
  return (
    <Column style={[styles.toolbar, { paddingBottom }]}>
      {refusal ? (
        <ToolbarHint icon="lock-closed-outline" text={t(`sync.errors.${refusal}`)} />
      ) : (
        <>
          {isOffline && <ToolbarHint icon="cloud-offline-outline" text={t('messages.composer.offline')} />}
          <MessageComposer processId={processId} onSent={onSent} />
        </>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadows, spacing }) => ({
  toolbar: {
    padding: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.bottomBar,
  },
  hint: { justifyContent: 'center', paddingHorizontal: spacing.sm, paddingVertical: 6 },
  hintText: { flexShrink: 1 },
}));
