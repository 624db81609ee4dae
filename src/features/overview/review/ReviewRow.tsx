import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowCheckbox } from '@/components/RowCheckbox';
import { Tag } from '@/components/Tag';
import { joinLabels } from '@/domain/joinLabels';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useUserName } from '@/hooks/useUserName';
import { formatAnswer } from '@/i18n/formatAnswer';
import { selectSiteLabel, selectTemplateOf } from '@/redux/selectors/processes';
import { KIND_APPEARANCES, RATING_APPEARANCES } from '@/theme/appearances';

import type { ReviewItem } from './reviewSelectors';

interface ReviewRowProps {
  item: ReviewItem;
  isSelected: boolean;
  onToggle: () => void;
}

function listWarningLabels(t: TFunction, { warnings, impreciseSubmitGps }: ReviewItem): string[] {
  const labels: string[] = warnings.map((warning) => {
    if (warning.code === 'imprecise_location') return t(`overview.review.location.${warning.gps.status}`);
    if (warning.code === 'lower_reading') return t('forms.meter.lower');
    return `${warning.label}: ${t(`terms.signatureOutcome.${warning.code}`)}`;
  });
  if (impreciseSubmitGps) labels.push(t(`overview.review.location.${impreciseSubmitGps.status}`));
  return [...new Set(labels)];
}

export function ReviewRow({ item, isSelected, onToggle }: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { process, blocker, defectCount, choices } = item;
  const submission = process.history.findLast(({ type }) => type === 'submit');
  const template = useAppSelector((state) => selectTemplateOf(state, process));
  const siteLabel = useAppSelector((state) => selectSiteLabel(state, process));
  const workerName = useUserName(submission?.actorId ?? process.assigneeId);
  const checkbox = (
    <RowCheckbox
      label={t('overview.review.select', { name: joinLabels(siteLabel, template?.title) })}
      isChecked={isSelected}
      onToggle={onToggle}
    />
  );
  return (
    <ListRow
      leading={<IconTile {...KIND_APPEARANCES[template?.kind ?? 'custom']} />}
      title={siteLabel}
      subtitle={`${joinLabels(template?.title, workerName)}\n${formatters.formatDateTime(submission?.deviceTime ?? process.updatedAt)}`}
      trailing={blocker ? undefined : checkbox}
      onPress={() => router.navigate(`/processes/${process.id}`)}
    >
      {blocker === 'defects' && (
        <Tag
          {...RATING_APPEARANCES.defect}
          label={t('overview.review.blocker.defects', { count: defectCount })}
        />
      )}
      {blocker && blocker !== 'defects' && (
        <Tag icon="cloud-offline-outline" label={t(`overview.review.blocker.${blocker}`)} />
      )}
      {listWarningLabels(t, item).map((label) => (
        <Tag key={label} icon="warning-outline" hue="warning" label={label} />
      ))}
      {!blocker &&
        choices.map(({ field, value }) => {
          const answer = formatAnswer(t, formatters, field, value) ?? '';
          return (
            <Tag key={field.key} label={field.type === 'yes_no' ? `${field.label} ${answer}` : answer} />
          );
        })}
    </ListRow>
  );
}
