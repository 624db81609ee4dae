import { router } from 'expo-router';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionCard } from '@/components/SectionCard';
import { StackScreen } from '@/components/StackScreen';
import { sumCounts } from '@/domain/import/importCounts';
import type { ImportPreview } from '@/domain/import/importPreview';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useSession } from '@/hooks/useSession';
import { useServices } from '@/services/ServicesContext';
import { getErrorCode } from '@/sync/syncErrors';
import { createStylesHook } from '@/theme';
import type { Appearance } from '@/theme/appearances';

import { CountList } from './CountList';
import { createImportRun, type ImportRunState } from './createImportRun';

const PHASE_APPEARANCES: Record<ImportRunState['phase'], Appearance> = {
  sending: { icon: 'cloud-upload-outline', hue: 'primary' },
  syncing: { icon: 'cloud-download-outline', hue: 'primary' },
  paused: { icon: 'pause-outline', hue: 'navy' },
  failed: { icon: 'cloud-offline-outline', hue: 'warning' },
  completed: { icon: 'checkmark', hue: 'success' },
};

interface ProgressStepProps {
  fileName: string;
  preview: ImportPreview;
}

/** Runs the import while it is mounted. */
export function ProgressStep({ fileName, preview: { batches, rows } }: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { createId } = useServices();
  const styles = useStyles();
  const [run] = useState(() => createImportRun(batches, sync, createId()));
  const state = useSyncExternalStore(run.subscribe, run.getState);
  const { phase, batchResults } = state;
  const progress = batches.length === 0 ? 1 : batchResults.length / batches.length;
  useDiscardPrompt(progress < 1, {
    icon: 'stop-circle-outline',
    hue: 'warning',
    title: t('importing.stopPrompt.title'),
    body: t('importing.stopPrompt.body'),
    confirmLabel: t('importing.stopPrompt.confirm'),
    cancelLabel: t('importing.stopPrompt.cancel'),
  });
  useEffect(() => {
    void run.resume();
    return run.pause;
  }, [run]);

  const resumeButton = (
    <PillButton isFlexible icon="play" label={t('importing.run.resume')} onPress={() => void run.resume()} />
  );
  const footers = {
    sending: (
      <PillButton
        isFlexible
        variant="outlined"
        icon="pause"
        label={t('importing.run.pause')}
        onPress={run.pause}
      />
    ),
    paused: resumeButton,
    failed: resumeButton,
    syncing: null,
    completed: (
      <PillButton
        isFlexible
        label={t('importing.run.showProperties')}
        onPress={() => router.dismissTo('/properties')}
      />
    ),
  };
  return (
    <StackScreen title={t('importing.title')} subtitle={fileName} hasOverlap footer={footers[phase]}>
      <ScrollBody>
        <SectionCard isRaised>
          <Column gap="sm" aria-live="polite" style={styles.status}>
            <IconTile {...PHASE_APPEARANCES[phase]} size={88} isRound />
            <AppText role="heading" variant="compactTitle" isCentered>
              {t(`importing.run.${phase}.title`)}
            </AppText>
            <AppText color="secondaryText" isCentered>
              {t(batches.length === 0 ? 'importing.run.noChanges' : `importing.run.${phase}.body`)}
            </AppText>
          </Column>
          {phase !== 'completed' && (
            <Column gap="sm">
              <Column>
                <ProgressBar
                  progress={progress}
                  indeterminate={phase === 'syncing'}
                  aria-label={t('importing.title')}
                  style={styles.progressBar}
                />
              </Column>
              <AppText variant="label" isCentered>
                {t('importing.run.percentSent', { percent: Math.floor(100 * progress) })}
              </AppText>
            </Column>
          )}
          {state.phase === 'failed' && (
            <Notice
              icon="alert-circle-outline"
              hue="warning"
              body={t(`sync.errors.${getErrorCode(state.error)}`)}
            />
          )}
          {phase === 'completed' && rows.rejected.length > 0 && (
            <Notice
              icon="alert-circle-outline"
              hue="warning"
              body={t('importing.run.rejectedRows', { count: rows.rejected.length })}
            />
          )}
          <CountList counts={sumCounts(batchResults)} statuses={['new', 'changed', 'ambiguous']} />
        </SectionCard>
      </ScrollBody>
    </StackScreen>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  status: { alignItems: 'center', paddingVertical: spacing.md },
  progressBar: { height: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.divider },
}));
