import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { DetailLine } from '@/components/DetailLine';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import type { Message } from '@/domain/entities/message';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUserName } from '@/hooks/useUserName';
import { estimateServerTime } from '@/redux/database/createOps';
import { selectRow } from '@/redux/selectors/rows';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook } from '@/theme';

import { DELIVERY_APPEARANCES } from '../DeliveryIcon';
import {
  selectDeletionRefusal,
  selectDeliveryError,
  selectDeliveryState,
  selectReadBy,
} from '../messageSelectors';
import { deleteMessage, retryMessage } from '../messageThunks';

function DeliveryDetails({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deliveryState = useAppSelector((state) => selectDeliveryState(state, message));
  const deliveryError = useAppSelector((state) => selectDeliveryError(state, message));
  const readerNames = useAppSelector((state) =>
    selectReadBy(state, message)
      .map((userId) => selectRow(state, 'users', userId)?.name ?? t('common.unknownUser'))
      .join(', '),
  );
  if (deliveryError) {
    return (
      <Notice
        {...DELIVERY_APPEARANCES.failed}
        title={t('messages.delivery.failed')}
        body={t(`sync.errors.${deliveryError}`)}
        actions={[{ label: t('common.retry'), onPress: () => dispatch(retryMessage(message)) }]}
      />
    );
  }
  return (
    <DetailLine
      icon={DELIVERY_APPEARANCES[deliveryState].icon}
      label={t(readerNames ? 'messages.details.readBy' : 'messages.details.status')}
      value={readerNames || t(`messages.delivery.${deliveryState}`)}
    />
  );
}

/** The text of a message for copying, its delivery state, and its deletion. */
export function MessageSheet({ message, onClose }: { message: Message; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const styles = useStyles();
  const services = useServices();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const authorName = useUserName(message.authorId);
  const deletionRefusal = useAppSelector((state) =>
    selectDeletionRefusal(state, message, estimateServerTime(state, services)),
  );

  async function confirmDeletion(): Promise<void> {
    onClose();
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      hue: 'danger',
      title: t('messages.details.deleteTitle'),
      body: t('messages.details.deleteBody'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await dispatch(deleteMessage(message));
  }

  return (
    <Sheet title={t('messages.details.title')} onClose={onClose}>
      {message.body !== '' && (
        <AppText selectable variant="input" style={styles.body}>
          {message.body}
        </AppText>
      )}
      <DetailLine icon="person-outline" label={t('messages.details.author')} value={authorName} />
      <DetailLine
        icon="create-outline"
        label={t('messages.details.written')}
        value={formatDateTime(message.createdAt)}
      />
      <DeliveryDetails message={message} />
      {deletionRefusal === null && (
        <PillButton
          variant="tinted"
          hue="danger"
          icon="trash-outline"
          label={t('messages.details.delete')}
          onPress={confirmDeletion}
        />
      )}
      {deletionRefusal === 'deletion_expired' && (
        <AppText color="secondaryText">{t('sync.errors.deletion_expired')}</AppText>
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  body: { overflow: 'hidden', padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.page },
}));
