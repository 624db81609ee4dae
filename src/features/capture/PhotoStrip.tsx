import type { FunctionComponent } from 'react';

export interface PhotoStripProps {
  processId: string;
  /** Value key of the photo field, checklist item or defect row. */
  fieldKey: string;
  /** Names the field in accessible names. */
  label: string;
  isReadOnly: boolean;
}

export const PhotoStrip: FunctionComponent<PhotoStripProps> = () => null;
