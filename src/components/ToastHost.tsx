import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastAction } from '@/hooks/useToast';
import { createStylesHook } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** Clears the tab bar and a pinned button. */
const BOTTOM_OFFSET = 92;

type ToastParams = ToastConfigParams<{ action?: ToastAction } | undefined>;

function ToastCard({ type, text1, props, hide, isVisible }: ToastParams): ReactElement | null {
  const styles = useStyles();
  const action = props?.action;
  if (!isVisible) return null;
  return (
    <Row style={styles.toast}>
      <Icon name={type === 'success' ? 'checkmark-circle' : 'alert-circle'} color="onHeader" />
      <AppText color="onHeader" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="label" color="onHeader" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const renderToast = (params: ToastParams): ReactElement => <ToastCard {...params} />;
const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, but an edge-to-edge Android window does not resize either.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStylesHook(({ colors, isDark, radius, shadows, sizes, spacing }) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: isDark ? colors.headerStart : colors.headerEnd,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.lg },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
