import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundIconButton } from '@/components/RoundIconButton';
import { StackScreen } from '@/components/StackScreen';
import { useAppSelector } from '@/hooks/useStore';
import { selectSiteLabel } from '@/redux/selectors/processes';

import { ProcessGate, type LoadedProcess } from '../processes/ProcessGate';
import { ThreadChat } from './thread/ThreadChat';
import { useThreadSync } from './thread/useThreadSync';

function LoadedThread({ process, template }: LoadedProcess): ReactElement {
  const { t } = useTranslation();
  const siteLabel = useAppSelector((state) => selectSiteLabel(state, process));
  useThreadSync(process.id);
  return (
    <StackScreen
      title={siteLabel}
      subtitle={template.title}
      headerActions={
        <RoundIconButton
          icon="document-text-outline"
          variant="header"
          label={t('messages.thread.openProcess')}
          onPress={() => router.navigate(`/processes/${process.id}`)}
        />
      }
    >
      <ThreadChat key={process.id} process={process} />
    </StackScreen>
  );
}

export function ThreadScreen({ processId }: { processId: string }): ReactElement {
  return <ProcessGate processId={processId}>{(loaded) => <LoadedThread {...loaded} />}</ProcessGate>;
}
