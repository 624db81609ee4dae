import type { ImportBatch } from '@/domain/import/importBatches';
import type { ImportCounts } from '@/domain/import/importCounts';
import type { Unsubscribe } from '@/services/system';
import type { SyncController } from '@/sync/syncController';

export type ImportRunState = { batchResults: readonly ImportCounts[] } & (
  { phase: 'sending' | 'paused' | 'syncing' | 'completed' } | { phase: 'failed'; error: unknown }
);

export interface ImportRun {
  getState: () => ImportRunState;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Sends the remaining batches, then pulls their rows. Never rejects. */
  resume: () => Promise<void>;
  /** Takes effect after the batch in flight. */
  pause: () => void;
}

export function createImportRun(
  batches: readonly ImportBatch[],
  sync: SyncController,
  runId: string,
): ImportRun {
  const listeners = new Set<() => void>();
  let state: ImportRunState = { phase: 'sending', batchResults: [] };
  let isSending = false;

  function setState(nextState: ImportRunState): void {
    state = nextState;
    for (const notifyListener of listeners) notifyListener();
  }

  async function sendRemainingBatches(): Promise<void> {
    for (const batch of batches.slice(state.batchResults.length)) {
      if (state.phase === 'paused') return;
      // With the same opId, a batch whose response was lost returns its first counts.
      const opId = `${runId}-${state.batchResults.length}`;
      const counts = await sync.runTask(({ services }) =>
        services.commands.execute('importProperties', batch, opId),
      );
      setState({ ...state, batchResults: [...state.batchResults, counts] });
    }
    setState({ ...state, phase: 'syncing' });
  }

  async function resume(): Promise<void> {
    setState({ ...state, phase: 'sending' });
    if (isSending) return;
    isSending = true;
    await sendRemainingBatches().catch((error: unknown) => setState({ ...state, phase: 'failed', error }));
    isSending = false;
    const areAllSent = state.phase === 'syncing';
    // The rows are on the server, so a later cycle pulls them if this one fails.
    if (batches.length > 0) await sync.requestCycle();
    if (areAllSent) setState({ ...state, phase: 'completed' });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    resume,
    pause() {
      if (state.phase === 'sending') setState({ ...state, phase: 'paused' });
    },
  };
}
