import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { DetailLine } from '@/components/DetailLine';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionCard } from '@/components/SectionCard';
import { StackScreen } from '@/components/StackScreen';
import type { Defect } from '@/domain/entities/defect';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { useUserName } from '@/hooks/useUserName';
import { selectSiteLabel } from '@/redux/selectors/processes';
import { SEVERITY_APPEARANCES } from '@/theme/appearances';

import { MissingRecordScreen } from '../properties/MissingRecordScreen';
import { RoleGate } from '../shell/RoleGate';
import { DefectTags } from './DefectListRow';
import { DefectPhotos } from './DefectPhotos';
import { getFollowUpHref } from './defectRoutes';
import { selectDefect, selectOpenFollowUps } from './defectSelectors';
import { setDefectStatus } from './defectThunks';
import { OUTCOME_APPEARANCES } from './outcomeAppearances';

function SummaryCard({ defect }: { defect: Defect }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <SectionCard isRaised>
      <ListRow
        variant="plain"
        leading={<IconTile {...SEVERITY_APPEARANCES[defect.severity]} size={52} />}
        title={defect.location || t('defects.defect')}
      >
        <DefectTags defect={defect} today={today} />
      </ListRow>
      <Divider />
      <AppText variant="input" selectable>
        {defect.description}
      </AppText>
      {defect.responsible !== '' && (
        <DetailLine icon="person-outline" label={t('forms.defects.responsible')} value={defect.responsible} />
      )}
    </SectionCard>
  );
}

function HistoryCard({
  defect: { processId, reportedBy, reportedAt, fix },
}: {
  defect: Defect;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const reporterName = useUserName(reportedBy);
  const fixerName = useUserName(fix?.userId ?? null);
  const fixProcessId = fix?.processId;
  return (
    <SectionCard icon="time-outline" title={t('defects.detail.history')}>
      <ListRow
        variant="plain"
        leading={<IconTile icon="flag-outline" hue="navy" />}
        title={t('defects.detail.reportedBy', { name: reporterName })}
        subtitle={formatDateTime(reportedAt)}
        onPress={() => router.navigate(`/processes/${processId}`)}
      />
      {fix && (
        <ListRow
          variant="plain"
          leading={<IconTile {...OUTCOME_APPEARANCES.fixed} />}
          title={t('defects.detail.fixedBy', { name: fixerName })}
          subtitle={formatDateTime(fix.fixedAt)}
          onPress={fixProcessId ? () => router.navigate(`/processes/${fixProcessId}`) : undefined}
        />
      )}
    </SectionCard>
  );
}

function DefectActions({ defect }: { defect: Defect }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const followUp = useAppSelector((state) => selectOpenFollowUps(state).get(defect.id));

  function markFixed(): void {
    dispatch(setDefectStatus(defect, 'fixed'));
    showSuccess(t('defects.detail.markedFixed'));
  }

  async function reopenDefect(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'arrow-undo-outline',
      hue: 'warning',
      title: t('defects.detail.reopenTitle'),
      body: t('defects.detail.reopenBody'),
      confirmLabel: t('defects.detail.reopen'),
    });
    if (isConfirmed) dispatch(setDefectStatus(defect, 'open'));
  }

  if (defect.status === 'fixed')
    return (
      <PillButton isFlexible variant="tinted" label={t('defects.detail.reopen')} onPress={reopenDefect} />
    );
  return (
    <>
      <PillButton
        isFlexible
        variant="tinted"
        label={t(followUp ? 'defects.followUp.open' : 'defects.followUp.create')}
        onPress={() =>
          router.navigate(followUp ? `/processes/${followUp.id}` : getFollowUpHref(defect, [defect]))
        }
      />
      <PillButton isFlexible label={t('defects.detail.markFixed')} onPress={markFixed} />
    </>
  );
}

function DefectDetail({ defectId }: { defectId: string }): ReactElement {
  const { t } = useTranslation();
  const defect = useAppSelector((state) => selectDefect(state, defectId));
  const siteLabel = useAppSelector((state) => defect && selectSiteLabel(state, defect));
  const title = t('defects.defect');
  if (!defect) return <MissingRecordScreen title={title} />;
  const { processId, mediaKeys, location } = defect;
  return (
    <StackScreen hasOverlap title={title} subtitle={siteLabel} footer={<DefectActions defect={defect} />}>
      <ScrollBody>
        <SummaryCard defect={defect} />
        {mediaKeys.length > 0 && (
          <SectionCard icon="images-outline" title={t('defects.detail.photos')}>
            <DefectPhotos processId={processId} mediaKeys={mediaKeys} label={location || title} />
          </SectionCard>
        )}
        <HistoryCard defect={defect} />
      </ScrollBody>
    </StackScreen>
  );
}

export function DefectDetailScreen({ defectId }: { defectId: string }): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <DefectDetail defectId={defectId} />
    </RoleGate>
  );
}
