import { UnreachableError } from './errors';

/** Rejects with `UnreachableError` unless `request` settles within `timeoutMs`. The request is not aborted. */
export async function withTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new UnreachableError(`Request exceeded timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([request, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
