import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForegroundColor } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { Message } from '@/domain/entities/message';
import { useAppSelector } from '@/hooks/useStore';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { Appearance } from '@/theme/appearances';

import { selectDeliveryState, type DeliveryState } from './messageSelectors';

export const DELIVERY_APPEARANCES: Record<DeliveryState, Appearance> = {
  pending: { icon: 'time-outline', hue: 'warning' },
  failed: { icon: 'alert-circle', hue: 'danger' },
  sent: { icon: 'checkmark', hue: 'neutral' },
  read: { icon: 'checkmark-done', hue: 'primary' },
};

interface DeliveryIconProps {
  message: Message;
  /** Replaces the hue of the state. */
  color?: ForegroundColor;
}

/** Renders nothing for a message of another user. */
export function DeliveryIcon({ message, color }: DeliveryIconProps): ReactElement | null {
  const { t } = useTranslation();
  const deliveryState = useAppSelector((state) =>
    message.authorId === selectCurrentUser(state).id ? selectDeliveryState(state, message) : null,
  );
  if (!deliveryState) return null;
  const { icon, hue } = DELIVERY_APPEARANCES[deliveryState];
  return (
    <View accessible role="img" aria-label={t(`messages.delivery.${deliveryState}`)}>
      <Icon name={icon} size={16} color={color ?? hue} />
    </View>
  );
}
