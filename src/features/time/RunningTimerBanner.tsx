import type { FunctionComponent } from 'react';

export const RunningTimerBanner: FunctionComponent = () => null;
