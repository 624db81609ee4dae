import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { useAppSelector } from '@/hooks/useStore';
import { selectSiteLabel } from '@/redux/selectors/processes';
import { selectRow } from '@/redux/selectors/rows';

import { PhoneAndEmailRows } from './PhoneAndEmailRows';

interface ContactSheetProps {
  contactId: string;
  onClose: () => void;
}

export function ContactSheet({ contactId, onClose }: ContactSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const contact = useAppSelector((state) => selectRow(state, 'contacts', contactId));
  const siteLabel = useAppSelector((state) =>
    contact?.propertyId ? selectSiteLabel(state, { ...contact, propertyId: contact.propertyId }) : '',
  );
  if (!contact) return null;
  const { name, kind, phone, email, propertyId, unitId } = contact;

  function openRoute(route: Href): void {
    onClose();
    router.navigate(route);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Row>
        <Tag hue="navy" label={t(`terms.contactKind.${kind}`)} />
      </Row>
      <PhoneAndEmailRows name={name} phone={phone} email={email} />
      {phone === null && email === null && (
        <AppText color="secondaryText">{t('contacts.noPhoneOrEmail')}</AppText>
      )}
      {propertyId !== null && (
        <ListRow
          variant="plain"
          title={t(unitId ? 'properties.unit' : 'properties.property')}
          subtitle={siteLabel}
          onPress={() =>
            openRoute(unitId ? `/properties/${propertyId}/units/${unitId}` : `/properties/${propertyId}`)
          }
        />
      )}
      <PillButton
        variant="tinted"
        icon="pencil"
        label={t('contacts.editContact')}
        onPress={() => openRoute(`/contacts/${contactId}/edit`)}
      />
    </Sheet>
  );
}
