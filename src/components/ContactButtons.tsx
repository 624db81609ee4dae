import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '@/domain/entities/contact';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/services/ServicesContext';

import { RoundIconButton } from './RoundIconButton';

function createPhoneUrl(phone: string): string {
  // In "+49 (0)30 ...", the trunk prefix in parentheses is not dialled.
  return `tel:${phone.replace(/^(\s*\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Call and e-mail buttons, which open the system apps. */
export function ContactButtons({
  name,
  phone,
  email,
}: Pick<Contact, 'name' | 'phone' | 'email'>): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showWarning } = useToast();

  async function openLink(url: string, failureMessage: string): Promise<void> {
    if (!(await links.openUrl(url))) showWarning(failureMessage);
  }

  return (
    <View style={styles.buttons}>
      {phone ? (
        <RoundIconButton
          icon="call-outline"
          hue="success"
          label={t('common.call', { name })}
          onPress={() => openLink(createPhoneUrl(phone), t('common.cannotCall', { phone }))}
        />
      ) : null}
      {email ? (
        <RoundIconButton
          icon="mail-outline"
          label={t('common.sendEmail', { name })}
          onPress={() => openLink(createEmailUrl(email), t('common.cannotEmail', { email }))}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
