import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationContext, type ConfirmationRequest, type RequestConfirmation } from '@/hooks/useConfirm';

import { ActionDialog } from './ActionDialog';

interface PendingConfirmation {
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setPending((replaced) => {
        replaced?.resolve(false);
        return { request, resolve };
      });
    });
  }, []);

  function settleRequest(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <ActionDialog
          {...pending.request}
          onConfirm={() => settleRequest(true)}
          onCancel={() => settleRequest(false)}
        />
      )}
    </ConfirmationContext>
  );
}
