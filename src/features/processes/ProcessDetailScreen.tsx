import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { ScrollBody } from '@/components/ScrollBody';
import { StackScreen } from '@/components/StackScreen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppDispatch } from '@/hooks/useStore';
import { changeProcess } from '@/redux/processThunks';

import { ProcessDefectsCard } from '../defects/ProcessDefectsCard';
import { ProcessMessagesCard } from '../messages/ProcessMessagesCard';
import { ProcessReportCard } from '../reports/ProcessReportCard';
import { ProcessTimeCard } from '../time/ProcessTimeCard';
import { ExportButton } from './ExportButton';
import { ProcessContactsCard } from './ProcessContactsCard';
import { ProcessGate, type LoadedProcess } from './ProcessGate';
import { ProcessHistoryCard } from './ProcessHistoryCard';
import { ProcessMenu } from './ProcessMenu';
import { ProcessNotices } from './ProcessNotices';
import { ProcessSummaryCard } from './ProcessSummaryCard';
import { ReviewButtons } from './ReviewButtons';
import { useProcessPermissions } from './useProcessPermissions';
import { useSubmitProcess } from './useSubmitProcess';

function AssigneeButtons({ process, template }: LoadedProcess): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const submitForm = useSubmitProcess({
    process,
    template,
    onInvalid: () => router.navigate(`/processes/${process.id}/form?focus=errors`),
  });

  function openForm(): void {
    router.navigate(`/processes/${process.id}/form`);
  }

  function startProcess(): void {
    dispatch(changeProcess(process.id, { type: 'start' }));
    openForm();
  }

  if (process.status === 'assigned')
    return <PillButton isFlexible icon="play" label={t('processes.actions.start')} onPress={startProcess} />;
  return (
    <>
      <PillButton isFlexible variant="outlined" label={t('processes.actions.submit')} onPress={submitForm} />
      <PillButton isFlexible label={t('processes.actions.openForm')} onPress={openForm} />
    </>
  );
}

/** Returns the next action of the current user, if any. */
function useFooter(loaded: LoadedProcess): ReactElement | null {
  const { t } = useTranslation();
  const { process } = loaded;
  const { canEdit, canExport, canRequest } = useProcessPermissions(process);
  if (canEdit) return <AssigneeButtons {...loaded} />;
  if (canRequest('approve')) return <ReviewButtons process={process} />;
  if (canExport) return <ExportButton processId={process.id} />;
  if (process.status !== 'draft' || !canRequest('assign')) return null;
  return (
    <PillButton
      isFlexible
      label={t('processes.actions.assign')}
      onPress={() => router.navigate(`/processes/${process.id}/edit`)}
    />
  );
}

function ProcessDetail({ process, template }: LoadedProcess): ReactElement {
  const footer = useFooter({ process, template });
  const refreshProps = usePullToRefresh();
  return (
    <StackScreen
      title={template.title}
      hasOverlap
      headerActions={<ProcessMenu process={process} />}
      footer={footer}
    >
      <ScrollBody refreshControl={<RefreshControl {...refreshProps} />}>
        <ProcessSummaryCard process={process} template={template} />
        <ProcessNotices process={process} />
        <ProcessDefectsCard process={process} />
        <ProcessContactsCard process={process} />
        <ProcessMessagesCard processId={process.id} />
        <ProcessTimeCard processId={process.id} />
        <ProcessReportCard processId={process.id} />
        <ProcessHistoryCard history={process.history} />
      </ScrollBody>
    </StackScreen>
  );
}

export function ProcessDetailScreen({ processId }: { processId: string }): ReactElement {
  return <ProcessGate processId={processId}>{(loaded) => <ProcessDetail {...loaded} />}</ProcessGate>;
}
