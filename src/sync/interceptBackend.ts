import type { BackendServices } from '@/services';

/** `requestName` is a command name or the name of a method of `RemoteDatabase` or `MediaStore`. */
export type RequestInterceptor = <Result>(
  requestName: string,
  sendRequest: () => Promise<Result>,
) => Promise<Result>;

/** Returns `services` with every request that carries the user's token passing through `intercept`. */
export function interceptBackend<Wrapped extends BackendServices>(
  services: Wrapped,
  intercept: RequestInterceptor,
): Wrapped {
  const { commands, remoteDatabase, mediaStore } = services;
  const interceptedServices: Pick<BackendServices, 'commands' | 'remoteDatabase' | 'mediaStore'> = {
    commands: { execute: (name, input, opId) => intercept(name, () => commands.execute(name, input, opId)) },
    remoteDatabase: {
      fetchRows: (query) => intercept('fetchRows', () => remoteDatabase.fetchRows(query)),
      fetchRow: (location, rowId) => intercept('fetchRow', () => remoteDatabase.fetchRow(location, rowId)),
      writeRows: (writes) => intercept('writeRows', () => remoteDatabase.writeRows(writes)),
    },
    mediaStore: {
      upload: (localUri, key) => intercept('upload', () => mediaStore.upload(localUri, key)),
      getUrl: (key) => intercept('getUrl', () => mediaStore.getUrl(key)),
      delete: (key) => intercept('delete', () => mediaStore.delete(key)),
    },
  };
  return { ...services, ...interceptedServices };
}
