import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { ActionDialog } from '@/components/ActionDialog';
import { CheckboxRow } from '@/components/CheckboxRow';
import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { FieldFrame, useInputBoxStyles } from '@/components/FieldFrame';
import { Column } from '@/components/Layout';
import { PickerField } from '@/components/PickerField';
import { createStylesHook, useTheme } from '@/theme';

import type { InputProps } from './inputProps';

const MAX_CHIP_COUNT = 5;

interface ChoiceProps extends Pick<InputProps, 'frame'> {
  options: string[];
  selectedOption: string | null;
  onChange: (option: string | null) => void;
}

function OptionPicker({ frame, options, selectedOption, onChange }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Picker
      accessibilityLabel={frame.label}
      prompt={frame.label}
      selectedValue={selectedOption ?? ''}
      onValueChange={(option) => onChange(option || null)}
      dropdownIconColor={colors.secondaryText}
      style={styles.picker}
      itemStyle={styles.wheelItem}
    >
      <Picker.Item label={t('common.choose')} value="" />
      {options.map((option) => (
        <Picker.Item key={option} label={option} value={option} />
      ))}
    </Picker>
  );
}

function DropdownChoice(choiceProps: ChoiceProps): ReactElement {
  const boxStyles = useInputBoxStyles();
  const styles = useStyles();
  return (
    <FieldFrame {...choiceProps.frame}>
      <View
        style={[boxStyles.box, styles.dropdownBox, Boolean(choiceProps.frame.error) && boxStyles.invalid]}
      >
        <OptionPicker {...choiceProps} />
      </View>
    </FieldFrame>
  );
}

/** The iOS picker is a tall wheel, which would capture the form's scroll gesture, so it opens in a dialog. */
function WheelChoice(choiceProps: ChoiceProps): ReactElement {
  const { frame, selectedOption, onChange } = choiceProps;
  const { t } = useTranslation();
  const [wheel, setWheel] = useState<{ option: string | null } | null>(null);

  function confirmOption(option: string | null): void {
    setWheel(null);
    if (option !== selectedOption) onChange(option);
  }

  return (
    <>
      <PickerField
        {...frame}
        icon="chevron-down"
        valueText={selectedOption}
        placeholder={t('common.choose')}
        onOpen={() => setWheel({ option: selectedOption })}
      />
      {wheel && (
        <ActionDialog
          title={frame.label}
          confirmLabel={t('common.done')}
          onConfirm={() => confirmOption(wheel.option)}
          onCancel={() => setWheel(null)}
        >
          <OptionPicker
            {...choiceProps}
            selectedOption={wheel.option}
            onChange={(option) => setWheel({ option })}
          />
        </ActionDialog>
      )}
    </>
  );
}

function ChipChoice({ frame, options, selectedOption, onChange }: ChoiceProps): ReactElement {
  function selectOption(option: string): void {
    if (option !== selectedOption) onChange(option);
    else if (!frame.isRequired) onChange(null);
  }
  return (
    <FieldFrame {...frame}>
      <ChipGroup role="radiogroup">
        {options.map((option) => (
          <ChoiceChip
            key={option}
            label={option}
            accessibilityLabel={`${frame.label}: ${option}`}
            isSelected={option === selectedOption}
            onPress={() => selectOption(option)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function SingleChoiceInput({ row, frame, value, onChange }: InputProps): ReactElement {
  const choiceProps = {
    frame,
    options: row.field.options ?? [],
    selectedOption: typeof value === 'string' ? value : null,
    onChange,
  };
  if (choiceProps.options.length <= MAX_CHIP_COUNT) return <ChipChoice {...choiceProps} />;
  return Platform.OS === 'ios' ? <WheelChoice {...choiceProps} /> : <DropdownChoice {...choiceProps} />;
}

export function MultiChoiceInput({ row, frame, value, onChange }: InputProps): ReactElement {
  const options = row.field.options ?? [];
  const isSelected = (option: string): boolean => Array.isArray(value) && value.includes(option);

  function setOption(changedOption: string, isChecked: boolean): void {
    onChange(options.filter((option) => (option === changedOption ? isChecked : isSelected(option))));
  }

  return (
    <FieldFrame {...frame}>
      <Column>
        {options.map((option) => (
          <CheckboxRow
            key={option}
            label={option}
            accessibilityLabel={`${frame.label}: ${option}`}
            isChecked={isSelected(option)}
            onChange={(isChecked) => setOption(option, isChecked)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors, sizes, spacing, textStyles }) => ({
  dropdownBox: { overflow: 'hidden', paddingLeft: spacing.sm, paddingRight: spacing.sm },
  picker: {
    ...textStyles.input,
    width: '100%',
    minHeight: sizes.input,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.card,
  },
  wheelItem: { fontFamily: textStyles.input.fontFamily, fontSize: 18, color: colors.text },
}));
