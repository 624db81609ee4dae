import { createContext, use, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Space below the caret, which leaves the input's border and its error text visible. */
const CARET_CLEARANCE = 48;

/** The height of the footer that moves up with the keyboard. */
export const FooterHeightContext = createContext(0);

/** Keeps the focused input above the keyboard and the pinned footer of its screen. */
export function KeyboardScrollView(scrollProps: ScrollViewProps): ReactElement {
  const footerHeight = use(FooterHeightContext);
  return <KeyboardAwareScrollView {...scrollProps} bottomOffset={footerHeight + CARET_CLEARANCE} />;
}
