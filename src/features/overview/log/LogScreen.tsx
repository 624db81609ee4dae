import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { ScrollBody } from '@/components/ScrollBody';
import { goBack, StackScreen } from '@/components/StackScreen';
import type { LogQuery } from '@/domain/overview/propertyLog';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRow } from '@/redux/selectors/rows';

import { LogEntryList } from './LogEntryList';
import { LOG_FORMATS, shareLog } from './shareLog';
import { usePropertyLog } from './usePropertyLog';

export function LogScreen({ query }: { query: LogQuery }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const street = useAppSelector((rootState) => selectRow(rootState, 'properties', query.propertyId)?.street);
  const { state, retryFetch } = usePropertyLog(query);

  if (state.status === 'loaded' && state.log.entries.length > 0) {
    const context = { t, formatters, log: state.log };
    return (
      <StackScreen
        title={t('overview.log.title')}
        subtitle={street}
        hasOverlap
        footer={LOG_FORMATS.map((format) => (
          <PillButton
            key={format}
            isFlexible
            icon="share-outline"
            variant={format === 'pdf' ? 'filled' : 'outlined'}
            label={format.toUpperCase()}
            accessibilityLabel={t('overview.log.share', { fileFormat: format.toUpperCase() })}
            onPress={() => dispatch(shareLog(context, format))}
          />
        ))}
      >
        <LogEntryList context={context} onRefresh={retryFetch} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('overview.log.title')} subtitle={street}>
      <ScrollBody>
        {state.status === 'loading' && (
          <LoadingState
            title={t('overview.log.loading')}
            body={state.progress && t('overview.log.progress', { ...state.progress })}
          />
        )}
        {state.status === 'failed' && (
          <EmptyState
            icon="cloud-offline-outline"
            hue="warning"
            title={t('overview.log.failedTitle')}
            body={t('overview.log.failedBody')}
            action={{ label: t('common.retry'), onPress: retryFetch }}
          />
        )}
        {state.status === 'loaded' && (
          <EmptyState
            icon="calendar-outline"
            title={t('overview.log.emptyTitle')}
            body={t('overview.log.emptyBody')}
            action={{ label: t('overview.log.change'), onPress: goBack }}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
