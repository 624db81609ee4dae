// Paths are relative to the document directory.

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

/** Holds every file of a process, and is removed when the process is evicted. */
export function getProcessDirectory(userId: string, processId: string): string {
  return `${getUserDirectory(userId)}/processes/${processId}`;
}

/** A file, and the process that holds it on the device. `remoteKey` may belong to an earlier process. */
export interface MediaReference {
  processId: string;
  remoteKey: string;
}

export function getMediaPath(userId: string, { processId, remoteKey }: MediaReference): string {
  return `${getProcessDirectory(userId, processId)}/${remoteKey.slice(remoteKey.lastIndexOf('/') + 1)}`;
}

/** Returns the path for a file that the user shares. `title` may be any user text. */
export function getExportPath(userId: string, title: string, extension: 'pdf' | 'csv'): string {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? ['export'];
  const fileName = Array.from(words.join('-')).slice(0, 80).join('');
  return `${getUserDirectory(userId)}/exports/${fileName}.${extension}`;
}
