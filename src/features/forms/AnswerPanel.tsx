import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { Column } from '@/components/Layout';
import { createStylesHook } from '@/theme';

/** Groups the inputs of one answer, such as a defect or a meter reading, inside a card. */
export function AnswerPanel({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <Column gap="md" style={[useStyles().panel, style]}>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  panel: { padding: spacing.md, borderRadius: radius.tile, backgroundColor: colors.page },
}));
