import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { CardList } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { SeverityTag, StatusTag, Tag } from '@/components/Tag';
import { joinLabels } from '@/domain/joinLabels';
import { countOutcomes, type LogEntry } from '@/domain/overview/propertyLog';
import { KIND_APPEARANCES } from '@/theme/appearances';

import { formatPeriod, getUserName, OUTCOME_APPEARANCES, type LogContext } from './logPresentation';

function LogEntryRow({ context, entry }: { context: LogContext; entry: LogEntry }): ReactElement {
  const { t, formatters, log } = context;
  const { process, outcome, submission, defects } = entry;
  const openDefect = defects.find((defect) => !('outcome' in defect) || defect.outcome !== 'fixed');
  return (
    <ListRow
      title={joinLabels(formatters.formatDate(process.dueDate), log.unitLabelsById.get(process.unitId))}
      subtitle={joinLabels(
        getUserName(context, submission?.actorId ?? process.assigneeId),
        submission && formatters.formatDateTime(submission.deviceTime),
      )}
      onPress={process.deleted ? undefined : () => router.navigate(`/processes/${process.id}`)}
    >
      <Tag {...OUTCOME_APPEARANCES[outcome]} label={t(`overview.log.outcome.${outcome}`)} />
      {submission && outcome !== 'cancelled' && <StatusTag status={process.status} />}
      {openDefect && <SeverityTag severity={openDefect.severity} />}
    </ListRow>
  );
}

export function LogEntryList({
  context,
  onRefresh,
}: {
  context: LogContext;
  onRefresh: () => void;
}): ReactElement {
  const { t, formatters, log } = context;
  return (
    <CardList
      data={log.entries}
      keyExtractor={({ process }) => process.id}
      renderItem={({ item }) => <LogEntryRow context={context} entry={item} />}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <SectionCard isRaised>
          <ListRow
            variant="plain"
            leading={<IconTile {...KIND_APPEARANCES[log.kind]} />}
            title={t(`terms.kind.${log.kind}`)}
            subtitle={formatPeriod(formatters, log)}
          />
          <Row isWrapping>
            {countOutcomes(log.entries).map(({ outcome, entryCount }) => (
              <Tag
                key={outcome}
                {...OUTCOME_APPEARANCES[outcome]}
                label={`${t(`overview.log.outcome.${outcome}`)}: ${entryCount}`}
              />
            ))}
          </Row>
          <AppText variant="caption" color="secondaryText">
            {t('overview.log.asOf', { time: formatters.formatDateTime(log.fetchedAt) })}
          </AppText>
        </SectionCard>
      }
    />
  );
}
