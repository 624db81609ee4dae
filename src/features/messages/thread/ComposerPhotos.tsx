import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ActionSheet } from '@/components/ActionSheet';
import { Icon } from '@/components/Icon';
import { RoundIconButton } from '@/components/RoundIconButton';
import { Touchable } from '@/components/Touchable';
import { MAX_MESSAGE_PHOTO_COUNT } from '@/domain/entities/message';
import { useToast } from '@/hooks/useToast';
import { createStylesHook } from '@/theme';

import { usePhotoPicker } from '../../capture/usePhotoPicker';

const PHOTO_SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface AddPhotoButtonProps {
  photoCount: number;
  onAdd: (photoUris: string[]) => void;
}

export function AddPhotoButton({ photoCount, onAdd }: AddPhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickPhotos } = usePhotoPicker();
  const { showWarning } = useToast();
  const [step, setStep] = useState<'idle' | 'choosing_source' | 'picking'>('idle');
  const remainingCount = MAX_MESSAGE_PHOTO_COUNT - photoCount;

  function openSheet(): void {
    if (remainingCount > 0) setStep('choosing_source');
    else showWarning(t('messages.composer.photoLimit', { maxCount: MAX_MESSAGE_PHOTO_COUNT }));
  }

  async function addPhotos(source: 'camera' | 'library'): Promise<void> {
    setStep('picking');
    onAdd(await pickPhotos(source, remainingCount).finally(() => setStep('idle')));
  }

  if (step === 'picking')
    return <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />;
  return (
    <>
      <RoundIconButton icon="camera-outline" label={t('messages.composer.addPhoto')} onPress={openSheet} />
      {step === 'choosing_source' && (
        <ActionSheet
          title={t('messages.composer.addPhoto')}
          onClose={() => setStep('idle')}
          actions={PHOTO_SOURCES.map(({ source, icon }) => ({
            icon,
            hue: 'primary',
            title: t(`messages.composer.${source}`),
            onPress: () => addPhotos(source),
          }))}
        />
      )}
    </>
  );
}

interface ComposerPhotosProps {
  photoUris: string[];
  onRemove: (photoUri: string) => void;
}

/** The photos that will be sent with the next message. */
export function ComposerPhotos({ photoUris, onRemove }: ComposerPhotosProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
      {photoUris.map((uri, index) => (
        <Touchable
          key={uri}
          aria-label={t('messages.composer.removePhoto', { number: index + 1 })}
          onPress={() => onRemove(uri)}
        >
          <Image source={{ uri }} cachePolicy="none" style={styles.photo} />
          <View style={styles.removeBadge}>
            <Icon isFixedSize name="close" size={16} color="onHeader" />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, radius, sizes, spacing }) => ({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  strip: { gap: spacing.sm, padding: spacing.xs, paddingBottom: spacing.sm },
  photo: { width: 72, height: 72, borderRadius: radius.tile },
  removeBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
  },
}));
