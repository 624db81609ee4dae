import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/theme/appearances';

import { AppText, type ForegroundColor } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface DetailLineProps {
  icon?: IconName;
  label: string;
  value: string;
  color?: ForegroundColor;
}

/** A labelled fact inside a card. */
export function DetailLine({ icon, label, value, color }: DetailLineProps): ReactElement {
  return (
    <Row accessible aria-label={`${label}: ${value}`} style={styles.line}>
      {icon && <Icon name={icon} size={18} />}
      <Row isFlexible isWrapping style={styles.texts}>
        <AppText color="secondaryText" style={styles.text}>
          {label}
        </AppText>
        <AppText variant="label" color={color} style={styles.text}>
          {value}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  texts: { justifyContent: 'space-between', rowGap: 0 },
  text: { maxWidth: '100%' },
});
