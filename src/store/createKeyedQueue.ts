import { createSerialQueue } from './createSerialQueue';

/**
 * Returns a function that runs at most `concurrency` operations at a time, and those with the same
 * `key` in order.
 */
export function createKeyedQueue(
  concurrency: number,
): <Result>(key: string, operation: () => Promise<Result>) => Promise<Result> {
  const queues = Array.from({ length: concurrency }, createSerialQueue);
  const queueByKey = new Map<string, (typeof queues)[number]>();
  return (key, operation) => {
    const enqueue = queueByKey.get(key) ?? queues[queueByKey.size % concurrency]!;
    queueByKey.set(key, enqueue);
    return enqueue(operation);
  };
}
