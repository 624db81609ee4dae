import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ContactButtons } from '@/components/ContactButtons';
import { InitialsTile } from '@/components/InitialsTile';
import { ListRow } from '@/components/ListRow';
import type { Contact } from '@/domain/entities/contact';
import type { Site } from '@/domain/entities/property';
import { joinLabels } from '@/domain/joinLabels';
import { useAppSelector } from '@/hooks/useStore';
import { getRowLocation } from '@/redux/database/aggregate';
import { selectRow } from '@/redux/selectors/rows';
import { selectRowSyncState } from '@/redux/selectors/syncStatus';

import { SyncTag } from '../shell/SyncTag';

/** On a narrower screen, or with large text, the initials and both buttons leave too little width for the name. */
const MIN_WIDTH_WITH_INITIALS = 350;

interface ContactRowProps {
  contact: Contact;
  /** The site that the screen already names, and the row therefore omits. */
  site: Partial<Site>;
  variant?: 'card' | 'plain';
  onOpen: (contactId: string) => void;
}

export function ContactRow({ contact, site, variant, onOpen }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const property = useAppSelector((state) => selectRow(state, 'properties', contact.propertyId));
  const unit = useAppSelector((state) => selectRow(state, 'units', contact.unitId, contact.propertyId));
  const syncState = useAppSelector((state) => selectRowSyncState(state, getRowLocation('contacts', contact)));
  const kindLabel = t(`terms.contactKind.${contact.kind}`);
  const kindAndUnit = joinLabels(kindLabel, !site.unitId && unit?.label);
  return (
    <ListRow
      variant={variant}
      leading={width / fontScale >= MIN_WIDTH_WITH_INITIALS && <InitialsTile name={contact.name} />}
      title={contact.name}
      subtitle={property && !site.propertyId ? `${kindAndUnit}\n${property.street}` : kindAndUnit}
      trailing={<ContactButtons {...contact} />}
      onPress={() => onOpen(contact.id)}
    >
      {syncState !== 'synced' && <SyncTag syncState={syncState} />}
    </ListRow>
  );
}
