import pLimit from 'p-limit';

const MAX_CONCURRENT_TASKS = 6;

/**
 * Runs `task` for each item. After a failure it starts no further task, and rejects only when the running ones
 * have settled, so that no task outlives its sync cycle.
 */
export async function runConcurrently<Item>(
  items: readonly Item[],
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_TASKS);
  const errors: unknown[] = [];
  const runTask = async (item: Item): Promise<void> => {
    if (errors.length === 0) await task(item).catch((error: unknown) => errors.push(error));
  };
  await Promise.all(items.map((item) => limitConcurrency(runTask, item)));
  if (errors.length > 0) throw errors[0];
}
