import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createStylesHook } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export interface FieldFrameProps {
  label: string;
  /** The label is then only the accessible name. */
  isLabelHidden?: boolean;
  isRequired?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Row gap="xs" style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Column isFlexible>
        <AppText role="alert" color="danger">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

/** The label above an input, and its hint or error below. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  isRequired = false,
  hint,
  error,
  children,
}: FieldFrameProps & { children?: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <AppText variant="label">
          {label}
          {isRequired && (
            <AppText variant="label" color="danger">
              {'\u00a0*'}
            </AppText>
          )}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? <AppText color="secondaryText">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ error: { alignItems: 'flex-start' } });

/** The outline that text inputs and pickers share. */
export const useInputBoxStyles = createStylesHook(({ colors, radius, sizes, spacing }) => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
