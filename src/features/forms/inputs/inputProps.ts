import type { FieldFrameProps } from '@/components/FieldFrame';
import type { FormValue } from '@/domain/forms/values';

import type { AnswerRow } from '../formRows';

export interface InputProps {
  row: AnswerRow;
  frame: FieldFrameProps;
  value: FormValue | undefined;
  onChange: (value: FormValue) => void;
}
