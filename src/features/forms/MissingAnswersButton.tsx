import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { SheetList } from '@/components/SheetList';

import { useFormController, useSnapshot } from './FormContext';
import { isAnswerRow, type AnswerRow } from './formRows';

const MAX_UNVIRTUALIZED_ROW_COUNT = 8;

/** Counts what still blocks Submit, and lists it in a sheet from which the user jumps to each answer. */
export function MissingAnswersButton(): ReactElement | null {
  const { t } = useTranslation();
  const { getSnapshot, revealErrors } = useFormController();
  const errorCount = useSnapshot(({ errors }) => errors.size);
  const [missingRows, setMissingRows] = useState<AnswerRow[] | null>(null);
  if (errorCount === 0) return null;

  function openSheet(): void {
    const { rows, errors } = getSnapshot();
    setMissingRows(rows.filter(isAnswerRow).filter(({ key }) => errors.has(key)));
  }

  function renderRow({ key, label, cardTitle }: AnswerRow): ReactElement {
    const jumpToRow = (): void => {
      setMissingRows(null);
      revealErrors(key);
    };
    return (
      <ListRow
        key={key}
        variant="plain"
        leading={<IconTile icon="create-outline" hue="warning" />}
        title={label}
        subtitle={cardTitle}
        onPress={jumpToRow}
      />
    );
  }

  const isTall = (missingRows?.length ?? 0) > MAX_UNVIRTUALIZED_ROW_COUNT;
  return (
    <>
      <PillButton
        variant="tinted"
        hue="navy"
        icon="list-outline"
        label={t('forms.missing.button', { count: errorCount })}
        onPress={openSheet}
      />
      {missingRows && (
        <Sheet title={t('forms.missing.title')} isTall={isTall} onClose={() => setMissingRows(null)}>
          {isTall ? (
            <SheetList
              data={missingRows}
              hasRowGap
              keyExtractor={({ key }) => key}
              renderItem={({ item }) => renderRow(item)}
            />
          ) : (
            missingRows.map(renderRow)
          )}
        </Sheet>
      )}
    </>
  );
}
