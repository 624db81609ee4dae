import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { parseDecimal } from '@/domain/forms/parseDecimal';
import { useFormatters } from '@/hooks/useFormatters';
import { SIZES } from '@/theme/spacing';

import { getDisplayedText, getTypedText } from './decimalDraft';
import type { InputProps } from './inputProps';

/** A string is input that does not parse as a number. */
type DecimalValue = number | string | null;

interface DecimalFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: DecimalValue;
  /** Adds a sign button, which the iOS decimal keypad lacks. */
  canBeNegative?: boolean;
  onChange: (value: DecimalValue) => void;
}

export function DecimalField({
  value,
  canBeNegative = false,
  onChange,
  error,
  ...fieldProps
}: DecimalFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const decimalSeparator = formatDecimal(0.5).charAt(1);
  // While the user types, "1." and "1.50" must not be reformatted.
  const [draftText, setDraftText] = useState<string | null>(null);
  const typedText = draftText ?? (typeof value === 'number' ? formatDecimal(value) : (value ?? ''));

  function changeText(text: string): void {
    setDraftText(text);
    onChange(text.trim() === '' ? null : (parseDecimal(text) ?? text));
  }

  function toggleSign(): void {
    const signedText = typedText.startsWith('-') ? typedText.slice(1) : `-${typedText}`;
    changeText(signedText);
    // Without focus there is no blur that would end the draft.
    if (draftText === null) setDraftText(null);
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      returnKeyType="done"
      maxLength={20}
      value={getDisplayedText(typedText, decimalSeparator)}
      error={draftText === '-' ? undefined : error}
      onChangeText={(inputText) => changeText(getTypedText(typedText, inputText, decimalSeparator))}
      onBlur={() => setDraftText(null)}
      accessory={
        canBeNegative && (
          <Touchable
            aria-label={t('forms.changeSign', { label: fieldProps.label })}
            onPress={toggleSign}
            style={styles.signButton}
          >
            <AppText variant="section" color="primary">
              ±
            </AppText>
          </Touchable>
        )
      }
    />
  );
}

export function NumberInput({ row, frame, value, onChange }: InputProps): ReactElement {
  const decimalValue = typeof value === 'number' || typeof value === 'string' ? value : null;
  return (
    <DecimalField
      {...frame}
      value={decimalValue}
      canBeNegative={(row.field.min ?? -Infinity) < 0}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  signButton: {
    width: SIZES.input,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
