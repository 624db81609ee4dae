import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { RoundIconButton } from '@/components/RoundIconButton';
import { SectionCard } from '@/components/SectionCard';
import { moveItem } from '@/domain/collections';
import { useAppSelector } from '@/hooks/useStore';
import { selectRow } from '@/redux/selectors/rows';

interface SiteOrderCardProps {
  propertyIds: string[];
  onChange: (propertyIds: string[]) => void;
}

function SiteOrderRow({
  propertyId,
  propertyIds,
  onChange,
}: SiteOrderCardProps & { propertyId: string }): ReactElement {
  const { t } = useTranslation();
  const name = useAppSelector((state) => selectRow(state, 'properties', propertyId)?.street ?? '');
  const siteIndex = propertyIds.indexOf(propertyId);

  function moveSite(targetIndex: number): void {
    onChange(moveItem(propertyIds, propertyId, targetIndex));
  }

  return (
    <Row gap="xs">
      <Column isFlexible>
        <AppText variant="caption" color="secondaryText">
          {t('schedules.editor.position', { position: siteIndex + 1 })}
        </AppText>
        <AppText variant="input">{name}</AppText>
      </Column>
      <RoundIconButton
        icon="arrow-up"
        label={t('schedules.editor.moveUp', { name })}
        isDisabled={siteIndex === 0}
        onPress={() => moveSite(siteIndex - 1)}
      />
      <RoundIconButton
        icon="arrow-down"
        label={t('schedules.editor.moveDown', { name })}
        isDisabled={siteIndex === propertyIds.length - 1}
        onPress={() => moveSite(siteIndex + 1)}
      />
    </Row>
  );
}

export function SiteOrderCard(cardProps: SiteOrderCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard icon="trail-sign-outline" title={t('schedules.editor.order')}>
      <Column gap="xs">
        {cardProps.propertyIds.map((propertyId) => (
          <SiteOrderRow key={propertyId} {...cardProps} propertyId={propertyId} />
        ))}
      </Column>
    </SectionCard>
  );
}
