import type { FunctionComponent } from 'react';

export const TimeScreen: FunctionComponent = () => null;
