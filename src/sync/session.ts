import { getUserDirectory } from '@/redux/persistence/filePaths';
import { writeSettings } from '@/redux/persistence/settingsStorage';
import type { RootState } from '@/redux/rootReducer';
import { selectCurrentUser, selectIsSignedIn } from '@/redux/selectors/session';
import { selectOps } from '@/redux/selectors/syncStatus';
import { openStore, type AppStore, type Persistence } from '@/redux/store';
import type { Services } from '@/services';
import { SessionExpiredError } from '@/services/errors';
import type { Unsubscribe } from '@/services/system';

import { interceptBackend } from './interceptBackend';
import { createMediaDownloader, type MediaDownloader } from './mediaDownloader';
import { startTriggers } from './startTriggers';
import { createSyncController, type SyncController } from './syncController';

/**
 * The store and the sync of one user, or of nobody while signed out. Sign-in and sign-out close the session,
 * and the app opens a new one, so no state passes from one user to the next.
 */
export interface Session {
  store: AppStore;
  persistence: Persistence;
  sync: SyncController;
  media: MediaDownloader;
  /** Starts the automatic sync triggers. */
  start: () => void;
  /** After the authenticator has signed a user in, stores their profile and closes this session. */
  completeSignIn: () => Promise<void>;
  /** Closes this session. The user's data stays on the device only if it has unsynced changes. */
  signOut: () => Promise<void>;
  close: () => void;
}

/** Ops in any state count, local copies included, and so do drafts. */
export function selectHasUnsyncedChanges(state: RootState): boolean {
  return selectOps(state).length > 0 || Object.keys(state.drafts).length > 0;
}

/** Rejects, having written nothing, if storage is unreadable or has a newer format. */
export async function openSession(baseServices: Services): Promise<Session> {
  let isClosed = false;
  function assertOpen(requestName: string): void {
    if (isClosed) throw new SessionExpiredError(`requestName (${requestName}) belongs to a closed session`);
  }
  // A cycle that outlives its session must neither send ops with the next user's token nor store a response.
  const services = interceptBackend(baseServices, async (requestName, sendRequest) => {
    assertOpen(requestName);
    const response = await sendRequest();
    assertOpen(requestName);
    return response;
  });
  const { store, persistence } = await openStore(services);
  const sync = createSyncController(store);
  const media = createMediaDownloader(store, services);
  let subscriptions: Unsubscribe[] = [];

  async function runCycleAndPrefetch(): Promise<void> {
    if ((await sync.requestCycle()) === 'completed') await media.prefetchFiles();
  }

  function start(): void {
    if (!selectIsSignedIn(store.getState())) return;
    subscriptions = [
      // redux-persist writes from a timer, and timers stop in the background. The store reports a failure.
      services.lifecycle.subscribe(() => void persistence.waitUntilStored().catch(() => undefined)),
      startTriggers(store, services, runCycleAndPrefetch),
    ];
  }

  function close(): void {
    isClosed = true;
    for (const unsubscribe of subscriptions) unsubscribe();
    persistence.pause();
  }

  async function completeSignIn(): Promise<void> {
    const { user, organization } = await services.commands.execute('getSession', {});
    await persistence.waitUntilStored();
    await writeSettings(services.storage, { ...store.getState().settings, profile: { user, organization } });
    close();
  }

  async function signOut(): Promise<void> {
    await persistence.waitUntilStored();
    await writeSettings(services.storage, { ...store.getState().settings, profile: null });
    close();
    try {
      await services.authenticator.signOut();
      await persistence.waitUntilStored();
      if (selectHasUnsyncedChanges(store.getState())) return;
      await persistence.purge();
      await services.files.deleteDirectory(getUserDirectory(selectCurrentUser(store.getState()).id));
    } catch (error) {
      // The user is signed out. What remains is namespaced, and is used again at their next sign-in.
      services.diagnostics.reportError(error);
    }
  }

  return { store, persistence, sync, media, start, completeSignIn, signOut, close };
}
