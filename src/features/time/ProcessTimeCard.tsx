import type { FunctionComponent } from 'react';

export const ProcessTimeCard: FunctionComponent<{ processId: string }> = () => null;
