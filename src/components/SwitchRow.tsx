import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { SIZES } from '@/theme/spacing';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>
        <AppText variant="input">{label}</AppText>
        {hint ? <AppText color="secondaryText">{hint}</AppText> : null}
      </Column>
      {/* The native switch ignores aria-label. */}
      <Switch accessible accessibilityLabel={label} value={isOn} onValueChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: SIZES.touchTarget } });
