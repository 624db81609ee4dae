import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { InitialsTile } from '@/components/InitialsTile';
import { Column, Row } from '@/components/Layout';
import { RoundIconButton } from '@/components/RoundIconButton';
import { SectionCard } from '@/components/SectionCard';
import { useAppSelector } from '@/hooks/useStore';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { IconName } from '@/theme/appearances';

import { allowEmailWrap } from '../contacts/allowEmailWrap';
import { selectProfileFields } from './profile';

/** Only a screen reader gets `label`, because an e-mail address needs the whole width. */
function ContactLine({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactElement {
  return (
    <Row accessible aria-label={`${label}: ${value}`}>
      <Icon name={icon} size={18} />
      <Column isFlexible>
        <AppText>{allowEmailWrap(value)}</AppText>
      </Column>
    </Row>
  );
}

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { email, role } = useAppSelector(selectCurrentUser);
  const { name, phone } = useAppSelector(selectProfileFields);
  return (
    <SectionCard>
      <Row gap="md">
        <InitialsTile name={name} size={56} />
        <Column isFlexible>
          <AppText role="heading" variant="cardTitle">
            {name}
          </AppText>
          <AppText color="secondaryText">{t(`terms.role.${role}`)}</AppText>
        </Column>
        <RoundIconButton
          icon="pencil"
          label={t('settings.profile.edit')}
          onPress={() => router.navigate('/profile')}
        />
      </Row>
      <ContactLine icon="mail-outline" label={t('settings.profile.email')} value={email} />
      {phone ? <ContactLine icon="call-outline" label={t('settings.profile.phone')} value={phone} /> : null}
    </SectionCard>
  );
}
