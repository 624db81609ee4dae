import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldFrame';
import { Column } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { TextField } from '@/components/TextField';
import { insertItem, moveItem } from '@/domain/collections';
import { MAX_OPTION_COUNT } from '@/domain/limits';
import { useServices } from '@/services/ServicesContext';

import type { TextItem } from './textItems';

interface TextListInputProps {
  itemKind: 'option' | 'item' | 'name';
  items: readonly TextItem[];
  error?: string;
  onChange: (items: TextItem[]) => void;
}

/** Edits an ordered list of short texts. The return key adds the next row. */
export function TextListInput({ itemKind, items, error, onChange }: TextListInputProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [addedId, setAddedId] = useState<string | null>(null);
  const isFull = items.length >= MAX_OPTION_COUNT;

  function addItem(index: number): void {
    const id = createId();
    setAddedId(id);
    onChange(insertItem(items, index, { id, text: '' }));
  }

  function renderItem(item: TextItem, index: number): ReactElement {
    const label = t(`templates.list.${itemKind}.label`, { position: index + 1 });
    const listOtherItems = (): TextItem[] => items.filter(({ id }) => id !== item.id);
    const canAddNext = !isFull && item.text.trim() !== '';
    return (
      <TextField
        key={item.id}
        label={label}
        isLabelHidden
        placeholder={label}
        value={item.text}
        autoFocus={item.id === addedId}
        returnKeyType="next"
        submitBehavior={canAddNext ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={canAddNext ? () => addItem(index + 1) : undefined}
        onChangeText={(text) => onChange(insertItem(listOtherItems(), index, { ...item, text }))}
        accessory={
          <>
            {index > 0 && (
              <RoundIconButton
                icon="arrow-up"
                variant="plain"
                hue="neutral"
                label={t('templates.list.moveUp', { label })}
                onPress={() => onChange(moveItem(items, item, index - 1))}
              />
            )}
            <RoundIconButton
              icon="close"
              variant="plain"
              hue="neutral"
              label={t('templates.list.remove', { label })}
              onPress={() => onChange(listOtherItems())}
            />
          </>
        }
      />
    );
  }

  return (
    <Column gap="sm">
      {items.map(renderItem)}
      <FieldError message={error} />
      {isFull ? (
        <AppText color="secondaryText">{t('templates.list.full', { maxCount: MAX_OPTION_COUNT })}</AppText>
      ) : (
        <PillButton
          isCompact
          variant="tinted"
          icon="add"
          label={t(`templates.list.${itemKind}.add`)}
          onPress={() => addItem(items.length)}
        />
      )}
    </Column>
  );
}
