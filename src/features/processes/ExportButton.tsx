import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';

export function ExportButton({ processId }: { processId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PillButton
      isFlexible
      icon="share-outline"
      label={t('processes.actions.exportPdf')}
      onPress={() => router.navigate(`/processes/${processId}/report?action=share`)}
    />
  );
}
