import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/ScrollBody';
import { goBack, StackScreen } from '@/components/StackScreen';
import type { FormTemplate } from '@/domain/entities/template';
import type { Process } from '@/domain/processes/process';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectContentState, selectProcess, selectTemplateOf } from '@/redux/selectors/processes';
import { selectIsOffline } from '@/redux/selectors/syncStatus';
import { pullProcess } from '@/sync/pull/pullOnRequest';

export interface LoadedProcess {
  process: Process;
  template: FormTemplate;
}

interface ProcessGateProps {
  processId: string;
  /** Waits for the answers too, so that a form without them is never shown as empty. */
  needsContent?: boolean;
  children: (loaded: LoadedProcess) => ReactNode;
}

/** Pulls the process when it is opened, and renders `children` from the local database once it is there. */
export function ProcessGate({ processId, needsContent = false, children }: ProcessGateProps): ReactNode {
  const { t } = useTranslation();
  const { sync } = useSession();
  const process = useAppSelector((state) => selectProcess(state, processId));
  const template = useAppSelector((state) => selectTemplateOf(state, process));
  const isContentMissing = useAppSelector((state) => selectContentState(state, processId) === 'missing');
  const isOffline = useAppSelector(selectIsOffline);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState<{ attemptIndex: number; isPulled: boolean }>();

  useEffect(() => {
    void sync
      .runTask((context) => pullProcess(context, processId))
      .then(
        () => true,
        () => false,
      )
      .then((isPulled) => setResult({ attemptIndex, isPulled }));
  }, [sync, processId, isOffline, attemptIndex]);

  if (process && template && !(needsContent && isContentMissing)) return children({ process, template });
  return (
    <StackScreen title={template?.title ?? t('processes.title')}>
      <ScrollBody>
        {result?.attemptIndex !== attemptIndex && <LoadingState />}
        {result?.attemptIndex === attemptIndex &&
          (result.isPulled ? (
            <EmptyState
              icon="document-outline"
              title={t('processes.unavailable.title')}
              body={t('processes.unavailable.body')}
              action={{ label: t('common.close'), onPress: goBack }}
            />
          ) : (
            <EmptyState
              icon="cloud-offline-outline"
              title={t('processes.unavailable.offlineTitle')}
              body={t('processes.unavailable.offlineBody')}
              action={{ label: t('common.retry'), onPress: () => setAttemptIndex(attemptIndex + 1) }}
            />
          ))}
      </ScrollBody>
    </StackScreen>
  );
}
