import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>): Promise<NonNullable<Value>> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadline)
      throw new Error(`getValue (${getValue.toString()}) stayed falsy for ${TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
