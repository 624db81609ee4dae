import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { DetailLine } from '@/components/DetailLine';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import type { Property, Site, Unit } from '@/domain/entities/property';
import { useAppSelector } from '@/hooks/useStore';
import { selectRow } from '@/redux/selectors/rows';

import { SiteContactsCard } from '../contacts/SiteContactsCard';
import { SiteDefectsCard } from '../defects/SiteDefectsCard';
import { MetersCard } from './MetersCard';
import { MissingRecordScreen } from './MissingRecordScreen';
import { SiteProcessesCard } from './SiteProcessesCard';
import { SiteScreen } from './SiteScreen';
import { UnitTags } from './UnitRow';
import { useUnitFormatters } from './useUnitFormatters';

function UnitSummaryCard({ property, unit }: { property: Property; unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const { formatFloor, formatArea } = useUnitFormatters();
  const { floor, areaM2, externalId } = unit;
  return (
    <SectionCard isRaised>
      <ListRow
        variant="plain"
        leading={<IconTile icon="home-outline" hue="navy" size={52} />}
        title={property.street}
        subtitle={`${property.postcode} ${property.city}`}
        onPress={() => router.navigate(`/properties/${property.id}`)}
      >
        <UnitTags unit={unit} />
      </ListRow>
      {(floor ?? areaM2 ?? externalId) !== null && <Divider />}
      {floor !== null && (
        <DetailLine icon="layers-outline" label={t('properties.location')} value={formatFloor(floor)} />
      )}
      {areaM2 !== null && (
        <DetailLine icon="resize-outline" label={t('properties.area')} value={formatArea(areaM2)} />
      )}
      {externalId !== null && (
        <DetailLine
          icon="pricetag-outline"
          label={t('properties.fields.unitExternalId')}
          value={externalId}
        />
      )}
    </SectionCard>
  );
}

export function UnitDetailScreen(site: Required<Site>): ReactElement {
  const { t } = useTranslation();
  const property = useAppSelector((state) => selectRow(state, 'properties', site.propertyId));
  const unit = useAppSelector((state) => selectRow(state, 'units', site.unitId, site.propertyId));
  if (!property || !unit) return <MissingRecordScreen title={t('properties.unit')} />;
  return (
    <SiteScreen
      site={site}
      title={unit.label}
      subtitle={property.name}
      editAction={{
        label: t('properties.editUnit'),
        onPress: () => router.navigate(`/properties/${property.id}/units/${unit.id}/edit`),
      }}
    >
      <UnitSummaryCard property={property} unit={unit} />
      <SiteDefectsCard site={site} />
      <SiteContactsCard site={site} />
      <MetersCard site={site} />
      <SiteProcessesCard site={site} />
    </SiteScreen>
  );
}
