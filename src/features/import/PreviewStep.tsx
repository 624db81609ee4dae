import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { CardList } from '@/components/CardList';
import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { StackScreen } from '@/components/StackScreen';
import type { RowDiagnostic } from '@/domain/import/diagnostics';
import type { ImportPreview, PreviewRow } from '@/domain/import/importPreview';
import { RECORD_STATUSES } from '@/domain/import/planImport';
import type { Appearance } from '@/theme/appearances';

import { OfflineNotice } from '../shell/OfflineNotice';
import { CountList } from './CountList';
import { AcceptedRow, DiagnosticRow } from './PreviewRows';

/** The first group that has rows is selected, so those that need attention come first. */
const ROW_GROUPS = ['rejected', 'warning', 'changed', 'new', 'unchanged'] as const;

const GROUP_APPEARANCES: Record<(typeof ROW_GROUPS)[number], Appearance> = {
  rejected: { icon: 'close-circle-outline', hue: 'danger' },
  warning: { icon: 'warning-outline', hue: 'warning' },
  changed: { icon: 'swap-horizontal', hue: 'primary' },
  new: { icon: 'add', hue: 'success' },
  unchanged: { icon: 'checkmark', hue: 'neutral' },
};

interface PreviewStepProps {
  preview: ImportPreview;
  onBack: () => void;
  onConfirm: () => void;
}

export function PreviewStep({
  preview: { counts, rows },
  onBack,
  onConfirm,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const groups = ROW_GROUPS.filter((group) => rows[group].length > 0);
  const [selectedGroup, setSelectedGroup] = useState(groups[0] ?? 'unchanged');
  const importRowCount = rows.new.length + rows.changed.length;
  const hasAcceptedRows = importRowCount + rows.unchanged.length > 0;
  // The back button and the system's back gesture return to the previous step.
  usePreventRemove(true, onBack);

  const confirmLabel =
    importRowCount > 0
      ? t('importing.preview.confirm', { count: importRowCount })
      : t('importing.preview.finish');
  return (
    <StackScreen
      title={t('importing.title')}
      subtitle={t('importing.steps.preview')}
      hasOverlap
      footer={
        hasAcceptedRows ? (
          <PillButton isFlexible label={confirmLabel} onPress={onConfirm} />
        ) : (
          <PillButton isFlexible label={t('importing.preview.checkColumns')} onPress={onBack} />
        )
      }
    >
      <CardList<PreviewRow | RowDiagnostic>
        data={rows[selectedGroup]}
        // A sync would not update the preview.
        onRefresh={undefined}
        getItemType={(item) => ('code' in item ? 'diagnostic' : 'accepted')}
        renderItem={({ item }) =>
          'code' in item ? (
            <DiagnosticRow diagnostic={item} isRejected={selectedGroup === 'rejected'} />
          ) : (
            <AcceptedRow row={item} />
          )
        }
        ListHeaderComponent={
          <Column gap="md">
            {hasAcceptedRows ? (
              <SectionCard isRaised title={importRowCount === 0 ? t('importing.upToDate') : undefined}>
                <CountList counts={counts} statuses={RECORD_STATUSES} />
              </SectionCard>
            ) : (
              <Notice icon="alert-circle-outline" hue="danger" title={t('importing.preview.noRowAccepted')} />
            )}
            <OfflineNotice hue="warning" body={t('importing.offline')} />
            <ChipGroup role="radiogroup">
              {groups.map((group) => (
                <ChoiceChip
                  key={group}
                  {...GROUP_APPEARANCES[group]}
                  label={t(`importing.preview.groups.${group}`, { rowCount: rows[group].length })}
                  isSelected={group === selectedGroup}
                  onPress={() => setSelectedGroup(group)}
                />
              ))}
            </ChipGroup>
            <AppText color="secondaryText">{t(`importing.preview.groupHints.${selectedGroup}`)}</AppText>
          </Column>
        }
      />
    </StackScreen>
  );
}
