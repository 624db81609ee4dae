import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { Tag } from '@/components/Tag';
import type { Attachment } from '@/domain/entities/attachment';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUserName } from '@/hooks/useUserName';
import { removeFormAttachment, selectIsAttachmentUnsynced } from '@/redux/attachmentThunks';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectUploadState } from '@/redux/selectors/syncStatus';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { useSignatureGuard } from '../forms/useSignatureGuard';
import { PhotoViewer } from './PhotoViewer';
import { UPLOAD_APPEARANCES } from './UploadBadge';

function PhotoDetails({ photo }: { photo: Attachment }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const ownerName = useUserName(photo.createdBy);
  const uploadState = useAppSelector((state) => selectUploadState(state, photo));
  return (
    <Row>
      <Column isFlexible>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {ownerName}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {formatDateTime(photo.createdAt)}
        </AppText>
      </Column>
      <Tag {...UPLOAD_APPEARANCES[uploadState]} label={t(`capture.upload.${uploadState}`)} />
    </Row>
  );
}

function PhotoActions({ photo, onClose }: { photo: Attachment; onClose: () => void }): ReactElement {
  const { id: attachmentId, processId } = photo;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runEdit = useSignatureGuard(processId);
  const ownerName = useUserName(photo.createdBy);
  const isOwner = useAppSelector(selectCurrentUser).id === photo.createdBy;
  const isUnsynced = useAppSelector((state) => selectIsAttachmentUnsynced(state, photo));

  function openEditor(): void {
    onClose();
    router.navigate({ pathname: '/processes/[processId]/photo', params: { processId, attachmentId } });
  }

  async function removePhoto(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      hue: 'danger',
      title: t(isUnsynced ? 'capture.photos.deleteTitle' : 'capture.photos.detachTitle'),
      body: t(isUnsynced ? 'capture.photos.deleteBody' : 'capture.photos.detachBody'),
      confirmLabel: t(isUnsynced ? 'common.delete' : 'common.remove'),
    });
    if (!isConfirmed) return;
    await runEdit(() => {
      onClose();
      return dispatch(removeFormAttachment(photo));
    });
  }

  if (!isOwner)
    return <AppText color="secondaryText">{t('capture.photos.addedBy', { name: ownerName })}</AppText>;
  return (
    <Row>
      <PillButton
        isFlexible
        isCompact
        icon="crop-outline"
        label={t('capture.photos.edit')}
        onPress={openEditor}
      />
      <RoundIconButton
        icon="trash-outline"
        hue="danger"
        label={t('capture.photos.remove')}
        onPress={removePhoto}
      />
    </Row>
  );
}

interface FormPhotoViewerProps {
  photos: readonly Attachment[];
  initialIndex: number;
  title: string;
  isReadOnly: boolean;
  onClose: () => void;
}

export function FormPhotoViewer({ isReadOnly, ...viewerProps }: FormPhotoViewerProps): ReactElement {
  return (
    <PhotoViewer
      {...viewerProps}
      renderFooter={(photo) => (
        <>
          <PhotoDetails photo={photo} />
          {!isReadOnly && <PhotoActions photo={photo} onClose={viewerProps.onClose} />}
        </>
      )}
    />
  );
}
