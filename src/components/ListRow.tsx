import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { PressAction } from '@/hooks/usePressAction';
import { createStylesHook } from '@/theme';

import { AppText } from './AppText';
import { bindUnitNumber } from './bindUnitNumber';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An `IconTile` or `InitialsTile`. */
  leading?: ReactNode;
  /** Replaces the chevron. It lies outside the pressable area, so it may contain buttons. */
  trailing?: ReactNode;
  /** A figure in place of the chevron. It ends the line of the title, or wraps below it. */
  value?: string;
  /** Tags below the subtitle. */
  children?: ReactNode;
  /** A `card` stands in a list; a `plain` row stands inside a card or sheet. */
  variant?: 'card' | 'plain';
  onPress?: PressAction;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  value,
  children,
  variant = 'card',
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const contentStyle = [styles.content, variant === 'card' && styles.cardContent];
  const titleText = (
    <AppText variant="rowTitle" style={styles.title}>
      {bindUnitNumber(title)}
    </AppText>
  );
  const content = (
    <>
      {leading}
      <Column isFlexible>
        {value === undefined ? (
          titleText
        ) : (
          <Row isWrapping style={styles.titleRow}>
            {titleText}
            <AppText variant="rowTitle">{value}</AppText>
          </Row>
        )}
        {subtitle ? <AppText color="secondaryText">{subtitle}</AppText> : null}
        {children ? (
          <Row isWrapping style={styles.tags}>
            {children}
          </Row>
        ) : null}
      </Column>
      {onPress && trailing === undefined && value === undefined && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return (
    <View style={[styles.row, variant === 'card' && styles.card]}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={variant === 'card' && styles.cardTrailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadows, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadows.row },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titleRow: { justifyContent: 'space-between', rowGap: 0 },
  title: { maxWidth: '100%' },
  cardContent: { padding: spacing.md },
  cardTrailing: { paddingRight: spacing.md },
  tags: { marginTop: 6, rowGap: spacing.xs, columnGap: 6 },
}));
