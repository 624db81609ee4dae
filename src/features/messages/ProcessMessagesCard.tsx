import type { FunctionComponent } from 'react';

export const ProcessMessagesCard: FunctionComponent<{ processId: string }> = () => null;
