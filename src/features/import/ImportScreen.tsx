import { useState, type ReactElement } from 'react';

import { inferColumnIndexes } from '@/domain/import/columnMapping';
import { createImportPreview, type ImportPreview } from '@/domain/import/importPreview';
import { parseTable } from '@/domain/import/parsePropertyCsv';
import type { ImportSettings } from '@/domain/import/parseRow';
import { useSession } from '@/hooks/useSession';
import { selectContacts, selectProperties, selectUnits } from '@/redux/selectors/rows';

import { RoleGate } from '../shell/RoleGate';
import { FileStep, type ImportFile } from './FileStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';

interface FileImportProps {
  file: ImportFile;
  onDiscardFile: () => void;
}

function FileImport({ file, onDiscardFile }: FileImportProps): ReactElement {
  const { store, sync } = useSession();
  const [editedSettings, setEditedSettings] = useState<ImportSettings | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const settings = editedSettings ?? {
    columnIndexes: inferColumnIndexes(file.table.headers),
    defaultCity: '',
  };

  async function openPreview(): Promise<void> {
    // Only rows that differ from the local database are sent, so it must be current.
    await sync.completeCycle();
    const state = store.getState();
    setPreview(
      createImportPreview(parseTable(file.table, settings), {
        properties: selectProperties(state),
        units: selectUnits(state),
        contacts: selectContacts(state),
      }),
    );
  }

  if (!preview) {
    return (
      <MappingStep
        file={file}
        settings={settings}
        isEdited={editedSettings !== null}
        onChange={setEditedSettings}
        onDiscardFile={onDiscardFile}
        onConfirm={openPreview}
      />
    );
  }
  if (isConfirmed) return <ProgressStep fileName={file.fileName} preview={preview} />;
  return (
    <PreviewStep preview={preview} onBack={() => setPreview(null)} onConfirm={() => setIsConfirmed(true)} />
  );
}

export function ImportScreen(): ReactElement {
  const [file, setFile] = useState<ImportFile | null>(null);
  return (
    <RoleGate minimumRole="admin">
      {file ? <FileImport file={file} onDiscardFile={() => setFile(null)} /> : <FileStep onRead={setFile} />}
    </RoleGate>
  );
}
