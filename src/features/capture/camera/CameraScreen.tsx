import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundIconButton } from '@/components/RoundIconButton';
import { goBack } from '@/components/StackScreen';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectFormPhotoCount } from '@/redux/attachmentThunks';
import type { ViewfinderHandle } from '@/services/capture';
import { useServices } from '@/services/ServicesContext';

import { useSignatureGuard } from '../../forms/useSignatureGuard';
import { DarkScreen } from '../DarkScreen';
import { FieldGate, type LoadedField } from '../FieldGate';
import { attachImages, pickLibraryImages, type PhotoTarget } from '../photoThunks';
import { CameraControls } from './CameraControls';
import { CameraPreview } from './CameraPreview';
import { CapturedPhotos } from './CapturedPhotos';

function FieldCamera({ process, row }: LoadedField): ReactElement {
  const target = { processId: process.id, fieldKey: row.key };
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const runEdit = useSignatureGuard(process.id);
  const photoCount = useAppSelector((state) => selectFormPhotoCount(state, process.id));
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isAtLimit = photoCount >= MAX_PHOTO_COUNT;
  const title = row.type === 'checklistItem' ? `${row.cardTitle}, ${row.label}` : row.label;

  async function takePhoto(): Promise<void> {
    haptics.play('selection');
    const uri = await viewfinderRef.current?.takePicture();
    if (uri) await runEdit(() => dispatch(attachImages(target, [uri])));
  }

  async function pickPhotos(): Promise<void> {
    const uris = await dispatch(pickLibraryImages(target));
    if (uris.length > 0) await runEdit(() => dispatch(attachImages(target, uris)));
  }

  return (
    <DarkScreen
      title={title}
      subtitle={t('capture.photos.count', { photoCount, maxCount: MAX_PHOTO_COUNT })}
      onClose={goBack}
      headerAction={
        <RoundIconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'filled' : 'tinted'}
          hue={isTorchOn ? 'warning' : 'neutral'}
          label={t(isTorchOn ? 'capture.camera.torchOff' : 'capture.camera.torchOn')}
          isDisabled={!isReady}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
    >
      <CameraPreview
        viewfinderRef={viewfinderRef}
        isActive={isFocused}
        isAtLimit={isAtLimit}
        isTorchOn={isTorchOn && isReady}
        onReadyChange={setIsReady}
      />
      <CapturedPhotos target={target} label={title} isCameraReady={isReady} />
      <CameraControls
        canTakePhoto={isReady}
        canPickPhotos={!isAtLimit}
        onTakePhoto={takePhoto}
        onPickPhotos={pickPhotos}
      />
    </DarkScreen>
  );
}

export function CameraScreen({ processId, fieldKey }: PhotoTarget): ReactElement {
  return (
    <FieldGate processId={processId} valueKey={fieldKey} attachmentKind="photo">
      {(loaded) => <FieldCamera {...loaded} />}
    </FieldGate>
  );
}
