import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { RoundIconButton } from './RoundIconButton';

const TALL_SNAP_POINTS = ['92%'];

interface SheetProps {
  title: string;
  onClose: () => void;
  /** A tall sheet has a fixed height, and its children bring their own list. Otherwise it fits its content. */
  isTall?: boolean;
  /** Rendered in a portal: contexts of the screen are not available. */
  children: ReactNode;
}

function SheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[backdropProps.style, styles.backdrop]}
    />
  );
}

/** Visible while it is mounted. */
export function Sheet({ title, onClose, isTall = false, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const titleRow = (
    <Row>
      <Column isFlexible>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      </Column>
      <RoundIconButton icon="close" hue="neutral" label={t('common.close')} onPress={onClose} />
    </Row>
  );
  return (
    <Portal>
      <View role="dialog" aria-label={title} aria-modal style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.lg}
          backdropComponent={SheetBackdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          {isTall ? (
            <Column isFlexible style={[styles.content, bottomPadding]}>
              {titleRow}
              {children}
            </Column>
          ) : (
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, bottomPadding]}
            >
              {titleRow}
              {children}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: { borderRadius: radius.sheet, backgroundColor: colors.card },
  handle: { width: 40, backgroundColor: colors.inputBorder },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
