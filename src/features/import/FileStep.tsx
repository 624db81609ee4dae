import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionCard } from '@/components/SectionCard';
import { StackScreen } from '@/components/StackScreen';
import { RECORD_KINDS } from '@/domain/import/columnMapping';
import { ImportFileError } from '@/domain/import/diagnostics';
import {
  assertImportSize,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  readCsvTable,
  type CsvTable,
} from '@/domain/import/readCsvTable';
import { useServices } from '@/services/ServicesContext';

import { OfflineNotice } from '../shell/OfflineNotice';
import { RECORD_APPEARANCES } from './recordAppearances';

const LIMITS = {
  maxMegabytes: MAX_IMPORT_BYTES / 1_000_000,
  maxRowCount: MAX_IMPORT_ROW_COUNT,
  maxColumnCount: MAX_IMPORT_COLUMN_COUNT,
};

export interface ImportFile {
  fileName: string;
  table: CsvTable;
}

export function FileStep({ onRead }: { onRead: (file: ImportFile) => void }): ReactElement {
  const { t } = useTranslation();
  const { documents, files } = useServices();
  const [refusal, setRefusal] = useState<{ fileName: string; error: ImportFileError } | null>(null);

  async function chooseFile(): Promise<void> {
    const pickedDocument = await documents.pickDocument();
    if (!pickedDocument) return;
    const { uri, fileName, byteCount } = pickedDocument;
    try {
      // Before reading, because a file of any size can be picked.
      assertImportSize(byteCount);
      onRead({ fileName, table: readCsvTable(await files.readBytes(uri)) });
    } catch (error) {
      if (!(error instanceof ImportFileError)) throw error;
      setRefusal({ fileName, error });
    }
  }

  return (
    <StackScreen
      title={t('importing.title')}
      subtitle={t('importing.steps.file')}
      hasOverlap
      footer={
        <PillButton
          isFlexible
          icon="document-attach-outline"
          label={t('importing.file.choose')}
          onPress={chooseFile}
        />
      }
    >
      {/* The key scrolls back to the top, where a refusal appears. */}
      <ScrollBody key={refusal?.fileName}>
        {refusal && (
          <Notice
            icon="alert-circle-outline"
            hue="danger"
            title={t('importing.file.refused', { fileName: refusal.fileName })}
            body={t(`importing.fileErrors.${refusal.error.code}`, {
              ...LIMITS,
              lineNumber: refusal.error.lineNumber,
            })}
          />
        )}
        <OfflineNotice hue="warning" body={t('importing.offline')} />
        <SectionCard isRaised icon="grid-outline" title={t('importing.file.title')}>
          <AppText color="secondaryText">{t('importing.file.body', LIMITS)}</AppText>
          {RECORD_KINDS.map((kind) => (
            <ListRow
              key={kind}
              variant="plain"
              leading={<IconTile {...RECORD_APPEARANCES[kind]} />}
              title={t(`importing.kinds.${kind}`)}
              subtitle={t(`importing.file.columns.${kind}`)}
            />
          ))}
        </SectionCard>
        <SectionCard icon="shield-checkmark-outline" title={t('importing.file.safeTitle')}>
          <AppText color="secondaryText">{t('importing.file.safeBody')}</AppText>
        </SectionCard>
      </ScrollBody>
    </StackScreen>
  );
}
