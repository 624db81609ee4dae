import type { FunctionComponent } from 'react';

export const ProcessReportCard: FunctionComponent<{ processId: string }> = () => null;
