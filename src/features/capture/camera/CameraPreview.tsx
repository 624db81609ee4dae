import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import type { ViewfinderHandle } from '@/services/capture';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook } from '@/theme';

import { useCameraPermission } from '../useCameraPermission';

interface LiveImageProps {
  viewfinderRef: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** Reports whether `viewfinderRef` can take a picture. Must keep its reference between renders. */
  onReadyChange: (isReady: boolean) => void;
}

interface CameraPreviewProps extends LiveImageProps {
  /** False releases the camera and its torch. */
  isActive: boolean;
  isAtLimit: boolean;
}

function LiveImage({
  viewfinderRef,
  isTorchOn,
  onReadyChange,
  onError,
}: LiveImageProps & { onError: () => void }): ReactElement {
  const { Viewfinder } = useServices().capture.camera;
  useEffect(() => () => onReadyChange(false), [onReadyChange]);
  return (
    <Viewfinder
      ref={viewfinderRef}
      isTorchOn={isTorchOn}
      onReady={() => onReadyChange(true)}
      onError={onError}
    />
  );
}

/** The live image, or the reason why there is none. */
export function CameraPreview({ isActive, isAtLimit, ...liveImageProps }: CameraPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const styles = useStyles();
  const permission = useCameraPermission({ shouldPrompt: true });
  const [hasFailed, setHasFailed] = useState(false);

  function renderExplanation(): ReactElement | null {
    if (isAtLimit) {
      return (
        <EmptyState
          icon="images-outline"
          title={t('capture.camera.limitTitle')}
          body={t('sync.errors.photo_limit')}
        />
      );
    }
    if (permission !== null && permission !== 'granted') {
      return (
        <EmptyState
          icon="camera-outline"
          title={t('capture.permission.title')}
          body={t('capture.permission.body')}
          action={{ label: t('common.openSettings'), onPress: links.openSettings }}
        />
      );
    }
    if (!hasFailed) return null;
    return (
      <EmptyState
        icon="camera-outline"
        hue="warning"
        title={t('capture.camera.unavailableTitle')}
        body={t('capture.camera.unavailableBody')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }

  const explanation = renderExplanation();
  if (explanation) return <ScrollView contentContainerStyle={styles.explanation}>{explanation}</ScrollView>;
  return (
    <View style={styles.frame}>
      {isActive && permission === 'granted' && (
        <LiveImage {...liveImageProps} onError={() => setHasFailed(true)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.dialog, backgroundColor: colors.card },
  explanation: { flexGrow: 1, justifyContent: 'center' },
}));
