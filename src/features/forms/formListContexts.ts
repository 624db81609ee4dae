import type { FlashListRef } from '@shopify/flash-list';
import { createContext, type Ref } from 'react';

import type { FormRow } from './formRows';

interface FormListBinding {
  listRef: Ref<FlashListRef<FormRow>>;
  setVisibleIndexes: (rowIndexes: readonly number[]) => void;
}

/** Connects a `FormList` to its `FormHost`. */
export const FormListContext = createContext<FormListBinding | null>(null);

/** The indexes of the rows in the viewport. Separate from `FormContext`, so that scrolling renders no row again. */
export const VisibleIndexesContext = createContext<readonly number[]>([]);
