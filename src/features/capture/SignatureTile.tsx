import type { FunctionComponent } from 'react';

import type { FieldDef } from '@/domain/forms/schema';

export interface SignatureTileProps {
  processId: string;
  valueKey: string;
  field: FieldDef;
  isReadOnly: boolean;
}

export const SignatureTile: FunctionComponent<SignatureTileProps> = () => null;
