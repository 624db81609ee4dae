import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '@/hooks/useOverlay';
import { createStylesHook, useTheme } from '@/theme';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { ModalPortal } from './ModalPortal';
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

// Screen readers announce the library's background and handle as adjustable controls, in English.
function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents={pointerEvents} style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** Visible while it is mounted. */
export function Sheet({ title, onClose, isTall = false, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  // Only a tall sheet holds an input, and its list and button must end above the keyboard.
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, isTall ? keyboardHeight : 0) + spacing.lg };
  // Until the sheet has measured itself, a list without this bound could mount all of its rows.
  const maxHeight = useWindowDimensions().height;
  useOverlay(onClose);

  const titleRow = (
    <Row>
      <Column isFlexible>
        <AppText role="heading" variant="section" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {title}
        </AppText>
      </Column>
      <RoundIconButton icon="close" hue="neutral" label={t('common.close')} onPress={onClose} />
    </Row>
  );
  return (
    <ModalPortal>
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.lg}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          {isTall ? (
            <Column isFlexible style={[styles.content, bottomPadding, { maxHeight }]}>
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
    </ModalPortal>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: { borderRadius: radius.sheet, backgroundColor: colors.card },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
