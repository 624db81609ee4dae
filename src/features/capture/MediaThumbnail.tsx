import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useMediaUri } from '@/hooks/useMediaUri';
import type { PressAction } from '@/hooks/usePressAction';
import type { MediaReference } from '@/redux/persistence/filePaths';
import { createStylesHook } from '@/theme';

interface MediaThumbnailProps {
  media: MediaReference;
  /** The accessible name. */
  label: string;
  /** Without it, the thumbnail is an image and not a button. */
  onPress?: PressAction;
  contentFit?: 'cover' | 'contain';
  /** Shows the not-on-device state as an icon alone, where its text would not fit. */
  isCompact?: boolean;
  /** Replaces the default size, a square of 88. */
  style?: StyleProp<ViewStyle>;
}

/** A stored image, with its loading and not-on-device states. */
export function MediaThumbnail({
  media,
  label,
  onPress,
  contentFit = 'cover',
  isCompact = false,
  style,
}: MediaThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const file = useMediaUri(media);
  const frameProps = {
    'aria-label': label,
    accessibilityHint: file.status === 'unavailable' ? t('capture.photos.notOnDevice') : undefined,
    style: [styles.frame, style ?? styles.defaultSize],
  };
  const content = (
    <>
      {file.status === 'ready' && (
        <Image
          source={{ uri: file.uri }}
          recyclingKey={media.remoteKey}
          // A disk cache would keep a copy after sign-out has deleted the file.
          cachePolicy="memory"
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      )}
      {file.status === 'loading' && <ActivityIndicator size={20} aria-hidden />}
      {file.status === 'unavailable' && <Icon isFixedSize name="cloud-offline-outline" color="neutral" />}
      {file.status === 'unavailable' && !isCompact && (
        <AppText variant="caption" color="neutral" isCentered numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {t('capture.photos.notOnDevice')}
        </AppText>
      )}
    </>
  );
  return onPress ? (
    <Touchable {...frameProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...frameProps} accessible role="img">
      {content}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.tint.neutral,
  },
  defaultSize: { width: 88, height: 88 },
}));
