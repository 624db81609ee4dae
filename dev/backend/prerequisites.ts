import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

export function findExecutable(...names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(existsSync);
}

export function assertExecutable(name: string, description: string): void {
  if (!findExecutable(name))
    throw new Error(`${description} (${name}) is not on PATH. See the README's prerequisites.`);
}

export async function assertPortAvailable(name: string, port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} (${name}) is in use. Stop the other run, or set EXPO_PUBLIC_BASE_PORT.`);
  }
  await once(server.close(), 'close');
}
