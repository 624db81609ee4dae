import { createContext, use } from 'react';

import type { Appearance } from '@/theme/appearances';

export interface ConfirmationRequest extends Appearance {
  title: string;
  body: string;
  /** A verb. */
  confirmLabel: string;
  /** Null omits the button, for a dialog that only informs. */
  cancelLabel?: string | null;
}

export type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed it. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirm requires a ConfirmationContext provider');
  return requestConfirmation;
}
