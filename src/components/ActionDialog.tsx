import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import Toast from 'react-native-toast-message';

import type { PressAction } from '@/hooks/usePressAction';
import { createStylesHook } from '@/theme';
import type { Appearance } from '@/theme/appearances';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { ModalPortal } from './ModalPortal';
import { PillButton } from './PillButton';

interface ActionDialogProps extends Partial<Appearance> {
  title: string;
  body?: string;
  confirmLabel: string;
  /** Null omits the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  onConfirm: PressAction;
  onCancel: () => void;
  /** Rendered in a portal, one render later, so an input must hold its own state. A tap outside does not close it. */
  children?: ReactNode;
}

/** Visible while it is mounted. */
export function ActionDialog({
  icon,
  hue = 'primary',
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const scrollRef = useRef<ScrollView>(null);
  // A toast lies above every portal, and could cover the buttons.
  useEffect(() => Toast.hide(), []);

  /** The keyboard shortens the dialog, and its input is the last content. */
  function revealInput(): void {
    if (keyboardHeight > 0) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ModalPortal>
      <Modal
        visible
        dismissable={children === undefined}
        dismissableBackButton
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.close')}
        style={{ paddingBottom: keyboardHeight }}
        contentContainerStyle={styles.dialog}
      >
        <Column role="dialog" aria-label={title} style={styles.frame}>
          <ScrollView
            ref={scrollRef}
            onLayout={revealInput}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Column gap="sm" style={styles.heading}>
              {icon && <IconTile icon={icon} hue={hue} size={64} isRound />}
              <AppText role="heading" variant="section" isCentered>
                {title}
              </AppText>
              {body ? (
                <AppText color="secondaryText" isCentered>
                  {body}
                </AppText>
              ) : null}
            </Column>
            {children}
          </ScrollView>
          <Column style={styles.buttons}>
            <Row isWrapping>
              {cancelLabel !== null && (
                <PillButton
                  isFlexible
                  variant="tinted"
                  hue="neutral"
                  label={cancelLabel ?? t('common.cancel')}
                  onPress={onCancel}
                />
              )}
              <PillButton
                isFlexible
                hue={hue === 'danger' ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
              />
            </Row>
          </Column>
        </Column>
      </Modal>
    </ModalPortal>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  dialog: { maxHeight: '92%', margin: spacing.lg, borderRadius: radius.dialog, backgroundColor: colors.card },
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  frame: { flexShrink: 1 },
  buttons: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.xxl },
  heading: { alignItems: 'center' },
}));
