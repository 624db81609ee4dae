import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { Option } from '@/components/OptionSheet';
import { PillButton } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionCard } from '@/components/SectionCard';
import { StackScreen } from '@/components/StackScreen';
import { getExcerpt } from '@/domain/getExcerpt';
import { listMissingAddressFields, splitAddress } from '@/domain/import/addressCells';
import { RECORD_KINDS } from '@/domain/import/columnMapping';
import type { ImportSettings } from '@/domain/import/parseRow';
import type { CsvTable } from '@/domain/import/readCsvTable';
import { joinLabels } from '@/domain/joinLabels';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useToast } from '@/hooks/useToast';

import { OfflineNotice } from '../shell/OfflineNotice';
import type { ImportFile } from './FileStep';
import { MappingCard } from './MappingCard';

const SAMPLE_ROW_COUNT = 200;
const SAMPLE_VALUE_COUNT = 3;

/** Each option's ID is a column index, and its detail the first distinct values of that column. */
function useColumnOptions({ headers, rows }: CsvTable): Option[] {
  const { t } = useTranslation();
  return useMemo(() => {
    const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
    return headers.map((header, columnIndex) => {
      const values = new Set(sampleRows.map(({ cells }) => cells[columnIndex] ?? '').filter(Boolean));
      return {
        id: String(columnIndex),
        label: getExcerpt(header) || t('importing.mapping.unnamedColumn', { columnNumber: columnIndex + 1 }),
        detail: joinLabels(...Array.from(values).slice(0, SAMPLE_VALUE_COUNT).map(getExcerpt)),
      };
    });
  }, [headers, rows, t]);
}

interface MappingStepProps {
  file: ImportFile;
  settings: ImportSettings;
  isEdited: boolean;
  onChange: (settings: ImportSettings) => void;
  onDiscardFile: () => void;
  onConfirm: () => Promise<void>;
}

export function MappingStep({
  file: { fileName, table },
  settings,
  isEdited,
  onChange,
  onDiscardFile,
  onConfirm,
}: MappingStepProps): ReactElement {
  const { t } = useTranslation();
  const { showWarning } = useToast();
  const columnOptions = useColumnOptions(table);
  const [isSubmitted, setIsSubmitted] = useState(false);
  useDiscardPrompt(isEdited);

  const { columnIndexes, defaultCity } = settings;
  const { absentFields, hasRowWithoutCity } = useMemo(
    () => ({
      absentFields: listMissingAddressFields(table.rows, columnIndexes),
      hasRowWithoutCity: table.rows.some((row) => splitAddress(row, columnIndexes).city === ''),
    }),
    [table, columnIndexes],
  );
  const missingFields = absentFields.filter((field) => field !== 'city' || defaultCity.trim() === '');

  async function confirmMapping(): Promise<void> {
    setIsSubmitted(true);
    const [missingField] = missingFields;
    // The field may be scrolled out of view.
    if (missingField) showWarning(t(`importing.mapping.missingFields.${missingField}`));
    else await onConfirm();
  }

  return (
    <StackScreen
      title={t('importing.title')}
      subtitle={t('importing.steps.mapping')}
      hasOverlap
      footer={<PillButton isFlexible label={t('importing.mapping.confirm')} onPress={confirmMapping} />}
    >
      <ScrollBody>
        <SectionCard isRaised>
          <ListRow
            variant="plain"
            leading={<IconTile icon="document-text-outline" hue="success" />}
            title={fileName}
            subtitle={t('importing.rowCount', { count: table.rows.length })}
            trailing={
              <RoundIconButton
                icon="close"
                hue="neutral"
                label={t('importing.mapping.discardFile')}
                onPress={onDiscardFile}
              />
            }
          />
        </SectionCard>
        <OfflineNotice hue="warning" body={t('importing.offline')} />
        {RECORD_KINDS.map((kind) => (
          <MappingCard
            key={kind}
            kind={kind}
            columnOptions={columnOptions}
            settings={settings}
            missingFields={isSubmitted ? missingFields : []}
            hasRowWithoutCity={hasRowWithoutCity}
            onChange={onChange}
          />
        ))}
      </ScrollBody>
    </StackScreen>
  );
}
