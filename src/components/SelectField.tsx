import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldFrameProps } from './FieldFrame';
import { OptionSheet, type Option, type OptionSheetProps } from './OptionSheet';
import { PickerField } from './PickerField';

const MAX_LISTED_LABEL_COUNT = 3;

interface CommonProps extends FieldFrameProps, Pick<OptionSheetProps, 'options' | 'emptyText'> {
  placeholder?: string;
}

type MultiSelectFieldProps = CommonProps & Pick<OptionSheetProps, 'selectedIds' | 'onChange' | 'isMultiple'>;

function summarizeSelection(options: readonly Option[], selectedIds: readonly string[]): string | null {
  const labels = selectedIds
    .slice(0, MAX_LISTED_LABEL_COUNT)
    .flatMap((selectedId) => options.find(({ id }) => id === selectedId)?.label ?? []);
  const unlistedCount = selectedIds.length - MAX_LISTED_LABEL_COUNT;
  if (labels.length === 0) return null;
  return labels.join(', ') + (unlistedCount > 0 ? ` +${unlistedCount}` : '');
}

export function MultiSelectField({
  options,
  selectedIds,
  onChange,
  isMultiple = true,
  emptyText,
  placeholder,
  ...frameProps
}: MultiSelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...frameProps}
        icon="chevron-down"
        valueText={summarizeSelection(options, selectedIds)}
        placeholder={placeholder ?? t('common.choose')}
        onOpen={() => setIsOpen(true)}
        onClear={frameProps.isRequired ? undefined : () => onChange([])}
      />
      {isOpen && (
        <OptionSheet
          title={frameProps.label}
          options={options}
          selectedIds={selectedIds}
          onChange={onChange}
          isMultiple={isMultiple}
          emptyText={emptyText}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface SelectFieldProps extends CommonProps {
  selectedId: string | null;
  onChange: (selectedId: string | null) => void;
}

export function SelectField({ selectedId, onChange, ...fieldProps }: SelectFieldProps): ReactElement {
  return (
    <MultiSelectField
      {...fieldProps}
      isMultiple={false}
      selectedIds={selectedId ? [selectedId] : []}
      onChange={([id]) => onChange(id ?? null)}
    />
  );
}
