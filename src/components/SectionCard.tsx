import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/theme';
import type { IconName } from '@/theme/appearances';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface SectionCardProps {
  title?: string;
  icon?: IconName;
  /** A control or tag at the end of the title row. */
  accessory?: ReactNode;
  /** The summary card that overlaps a header. */
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function SectionCard({
  title,
  icon,
  accessory,
  isRaised = false,
  style,
  children,
}: SectionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isRaised && styles.raised, style]}>
      {title !== undefined && (
        <Row>
          {icon && <Icon name={icon} color="primary" />}
          <AppText role="heading" variant="cardTitle" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.accessory}>{accessory}</View>
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadows, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  raised: { boxShadow: shadows.raised },
  title: { flex: 1 },
  // A touch target is taller than the title and must not enlarge its row.
  accessory: { marginVertical: -spacing.md },
}));
