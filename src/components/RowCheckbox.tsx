import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/theme/spacing';

import { CheckboxRow } from './CheckboxRow';

interface RowCheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

/** The `trailing` checkbox of a selectable `ListRow`. */
export function RowCheckbox({ label, isChecked, onToggle }: RowCheckboxProps): ReactElement {
  return (
    <CheckboxRow
      label=""
      accessibilityLabel={label}
      isChecked={isChecked}
      onChange={onToggle}
      style={styles.target}
    />
  );
}

const styles = StyleSheet.create({
  target: { width: SIZES.touchTarget, justifyContent: 'flex-end', marginRight: -SPACING.sm },
});
