import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { ScrollBody } from './ScrollBody';
import { StackScreen } from './StackScreen';

interface EmptyStateScreenProps extends ComponentProps<typeof EmptyState> {
  screenTitle: string;
}

/** Replaces a screen whose record is missing or not accessible. */
export function EmptyStateScreen({ screenTitle, ...stateProps }: EmptyStateScreenProps): ReactElement {
  return (
    <StackScreen title={screenTitle}>
      <ScrollBody>
        <EmptyState {...stateProps} />
      </ScrollBody>
    </StackScreen>
  );
}
