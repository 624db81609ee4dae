import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/domain/limits';
import { createStylesHook, useTheme } from '@/theme';

import { FieldFrame, useInputBoxStyles, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  /** A button or a unit at the end of the input. */
  accessory?: ReactNode;
  /** For a multiline input that holds a whole letter. */
  isTall?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isRequired,
  hint,
  error,
  accessory,
  isTall = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const boxStyles = useInputBoxStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const maxLength = inputProps.maxLength ?? (inputProps.multiline ? MAX_TEXT_LENGTH : MAX_NAME_LENGTH);
  const isAtLimit = (inputProps.value?.length ?? 0) >= maxLength;
  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      isRequired={isRequired}
      hint={isAtLimit ? t('common.lengthLimit', { maxLength }) : hint}
      error={error}
    >
      <View style={[boxStyles.box, isFocused && boxStyles.focused, Boolean(error) && boxStyles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          maxLength={maxLength}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, isTall && styles.tall]}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors, spacing, textStyles }) => ({
  // A lineHeight would misalign the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.lg,
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 72, maxHeight: 240, textAlignVertical: 'top' },
  tall: { minHeight: 180 },
}));
