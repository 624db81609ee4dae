import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '@/theme';
import type { Appearance } from '@/theme/appearances';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { PillButton, type ButtonAction } from './PillButton';

interface NoticeProps extends Appearance {
  title?: string;
  body?: string;
  actions?: ButtonAction[];
}

/** A lasting message inside a screen. For a passing one, see `useToast`. */
export function Notice({ icon, hue, title, body, actions = [] }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.tint[hue], borderColor: `${colors[hue]}33` }]}
    >
      <Icon name={icon} color={hue} />
      <Column isFlexible gap="xs">
        {title ? (
          <AppText variant="label" color={hue}>
            {title}
          </AppText>
        ) : null}
        {body ? <AppText>{body}</AppText> : null}
        {actions.length > 0 && (
          <Row isWrapping style={styles.actions}>
            {actions.map((action) => (
              <PillButton
                key={action.label}
                {...action}
                isCompact
                variant="outlined"
                hue={hue}
                style={styles.action}
              />
            ))}
          </Row>
        )}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  actions: { marginTop: spacing.sm },
  action: { paddingHorizontal: spacing.xxl },
}));
