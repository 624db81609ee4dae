import type { FunctionComponent } from 'react';

export const ThreadListScreen: FunctionComponent = () => null;
