import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { SheetList } from '@/components/SheetList';
import type { FieldType } from '@/domain/forms/schema';
import { joinLabels } from '@/domain/joinLabels';
import type { IconName } from '@/theme/appearances';

import { useFormController, useSnapshot } from './FormContext';
import { listMissingAnswers, type MissingAnswer } from './listMissingAnswers';

const MAX_UNVIRTUALIZED_ROW_COUNT = 8;
const FIELD_ICONS: Partial<Record<FieldType, IconName>> = {
  checklist: 'checkbox-outline',
  date: 'calendar-outline',
  photo: 'camera-outline',
  meter_reading: 'speedometer-outline',
  gps_stamp: 'location-outline',
};

/** Counts what still blocks Submit, and lists it in a sheet from which the user jumps to each answer. */
export function MissingAnswersButton(): ReactElement | null {
  const { t } = useTranslation();
  const { getSnapshot, revealErrors } = useFormController();
  const errorCount = useSnapshot(({ errors }) => errors.size);
  const [missingAnswers, setMissingAnswers] = useState<MissingAnswer[] | null>(null);
  if (errorCount === 0) return null;

  function renderRow({ row: { key, label, cardTitle, field }, rowCount }: MissingAnswer): ReactElement {
    const jumpToRow = (): void => {
      setMissingAnswers(null);
      revealErrors(key);
    };
    return (
      <ListRow
        key={key}
        variant="plain"
        leading={<IconTile icon={FIELD_ICONS[field.type] ?? 'create-outline'} hue="warning" />}
        title={rowCount > 1 ? field.label : label}
        subtitle={joinLabels(cardTitle, rowCount > 1 && t('forms.missing.unratedItems', { count: rowCount }))}
        onPress={jumpToRow}
      />
    );
  }

  const isTall = (missingAnswers?.length ?? 0) > MAX_UNVIRTUALIZED_ROW_COUNT;
  return (
    <>
      <PillButton
        variant="tinted"
        hue="navy"
        icon="list-outline"
        label={t('forms.missing.button', { count: errorCount })}
        onPress={() => setMissingAnswers(listMissingAnswers(getSnapshot()))}
      />
      {missingAnswers && (
        <Sheet title={t('forms.missing.title')} isTall={isTall} onClose={() => setMissingAnswers(null)}>
          {isTall ? (
            <SheetList
              data={missingAnswers}
              hasRowGap
              keyExtractor={({ row }) => row.key}
              renderItem={({ item }) => renderRow(item)}
            />
          ) : (
            missingAnswers.map(renderRow)
          )}
        </Sheet>
      )}
    </>
  );
}
