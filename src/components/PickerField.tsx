import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { createStylesHook } from '@/theme';
import type { IconName } from '@/theme/appearances';

import { AppText } from './AppText';
import { FieldFrame, useInputBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { RoundIconButton } from './RoundIconButton';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldFrameProps {
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onOpen: () => void;
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onOpen,
  onClear,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const boxStyles = useInputBoxStyles();
  const styles = useStyles();
  const canClear = onClear !== undefined && valueText !== null;
  return (
    <FieldFrame {...frameProps}>
      <View style={[boxStyles.box, Boolean(frameProps.error) && boxStyles.invalid]}>
        <Touchable
          aria-label={frameProps.label}
          aria-valuetext={valueText ?? placeholder}
          onPress={() => {
            Keyboard.dismiss();
            onOpen();
          }}
          style={styles.target}
        >
          <AppText variant="input" color={valueText === null ? 'secondaryText' : 'text'} style={styles.value}>
            {valueText ?? placeholder}
          </AppText>
          {!canClear && <Icon name={icon} />}
        </Touchable>
        {canClear && (
          <RoundIconButton
            icon="close-circle"
            variant="plain"
            hue="neutral"
            label={t('common.clearField', { label: frameProps.label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: 14,
  },
  value: { flex: 1 },
}));
