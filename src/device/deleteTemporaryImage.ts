import { File, Paths } from 'expo-file-system';

export function deleteTemporaryImage(uri: string): void {
  // A URI outside the cache directory could be an original in the user's library.
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
