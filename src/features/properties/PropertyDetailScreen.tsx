import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import type { Property } from '@/domain/entities/property';
import { useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { selectRow } from '@/redux/selectors/rows';
import { useServices } from '@/services/ServicesContext';

import { SiteContactsCard } from '../contacts/SiteContactsCard';
import { SiteDefectsCard } from '../defects/SiteDefectsCard';
import { PropertyLogLink } from '../overview/PropertyLogLink';
import { createDirectionsUrl } from './createDirectionsUrl';
import { MetersCard } from './MetersCard';
import { MissingRecordScreen } from './MissingRecordScreen';
import { PropertyTags } from './PropertyTags';
import { SiteProcessesCard } from './SiteProcessesCard';
import { SiteScreen } from './SiteScreen';
import { UnitsCard } from './UnitsCard';

function PropertySummaryCard({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const { links, platform } = useServices();
  const { showWarning } = useToast();

  async function openDirections(): Promise<void> {
    if (!(await links.openUrl(createDirectionsUrl(property, platform))))
      showWarning(t('properties.noMapsApp'));
  }

  return (
    <SectionCard isRaised>
      <ListRow
        variant="plain"
        leading={<IconTile icon="business-outline" hue="primary" size={52} />}
        title={property.street}
        subtitle={`${property.postcode} ${property.city}`}
      >
        <PropertyTags propertyId={property.id} />
      </ListRow>
      <PillButton
        isCompact
        variant="tinted"
        icon="navigate-outline"
        label={t('properties.directions')}
        onPress={openDirections}
      />
    </SectionCard>
  );
}

export function PropertyDetailScreen({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation();
  const property = useAppSelector((state) => selectRow(state, 'properties', propertyId));
  if (!property) return <MissingRecordScreen title={t('properties.property')} />;
  const site = { propertyId };
  const { name, externalId } = property;
  return (
    <SiteScreen
      site={site}
      title={name}
      subtitle={externalId ? `${t('properties.fields.propertyExternalId')} ${externalId}` : undefined}
      editAction={{
        label: t('properties.editProperty'),
        onPress: () => router.navigate(`/properties/${propertyId}/edit`),
      }}
    >
      <PropertySummaryCard property={property} />
      <SiteDefectsCard site={site} />
      <UnitsCard propertyId={propertyId} />
      <SiteContactsCard site={site} />
      <MetersCard site={site} />
      <SiteProcessesCard site={site} />
      <PropertyLogLink propertyId={propertyId} />
    </SiteScreen>
  );
}
