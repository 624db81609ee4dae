import type { FunctionComponent } from 'react';

export const PropertyListScreen: FunctionComponent = () => null;
