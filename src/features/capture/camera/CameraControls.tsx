import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { goBack } from '@/components/StackScreen';
import { Touchable } from '@/components/Touchable';
import { usePressAction, type PressAction } from '@/hooks/usePressAction';
import { createStylesHook } from '@/theme';
import { SIZES } from '@/theme/spacing';

interface CameraControlsProps {
  canTakePhoto: boolean;
  canPickPhotos: boolean;
  onTakePhoto: PressAction;
  onPickPhotos: PressAction;
}

export function CameraControls({
  canTakePhoto,
  canPickPhotos,
  onTakePhoto,
  onPickPhotos,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shutter = usePressAction(onTakePhoto);
  const library = usePressAction(onPickPhotos);
  // One source at a time, or two photos could pass the limit check together.
  const isBusy = shutter.isRunning || library.isRunning;
  return (
    <Row style={styles.controls}>
      <View style={styles.start}>
        <Touchable
          aria-label={t('capture.camera.library')}
          disabled={!canPickPhotos || isBusy}
          onPress={library.runAction}
        >
          <IconTile icon="images-outline" hue="neutral" size={SIZES.input} isRound />
        </Touchable>
      </View>
      <Touchable
        aria-label={t('capture.camera.shutter')}
        aria-busy={isBusy}
        disabled={!canTakePhoto || isBusy}
        onPress={shutter.runAction}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>{isBusy && <ActivityIndicator aria-hidden />}</View>
      </Touchable>
      <View style={styles.end}>
        <PillButton label={t('common.done')} isDisabled={isBusy} onPress={goBack} />
      </View>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
  shutterRing: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
  shutter: { flex: 1, justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.text },
}));
