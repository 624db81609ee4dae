import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButtons } from '@/components/ContactButtons';
import { ListRow } from '@/components/ListRow';
import type { Contact } from '@/domain/entities/contact';

import { allowEmailWrap } from './allowEmailWrap';

/** The phone number and the e-mail address of a contact or user, each with its button. */
export function PhoneAndEmailRows({
  name,
  phone,
  email,
}: Pick<Contact, 'name' | 'phone' | 'email'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {phone !== null && (
        <ListRow
          variant="plain"
          title={t('contacts.fields.phone')}
          subtitle={phone}
          trailing={<ContactButtons name={name} phone={phone} email={null} />}
        />
      )}
      {email !== null && (
        <ListRow
          variant="plain"
          title={t('contacts.fields.email')}
          subtitle={allowEmailWrap(email)}
          trailing={<ContactButtons name={name} phone={null} email={email} />}
        />
      )}
    </>
  );
}
