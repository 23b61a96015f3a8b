export type KeyedQueue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Tasks with the same `key` run in sequence. A rejected task does not stop the next one. */
export function createKeyedQueue(): KeyedQueue {
  const lastTaskByKey = new Map<string, Promise<unknown>>();

  return (key, task) => {
    const result = (lastTaskByKey.get(key) ?? Promise.resolve()).then(task, task);
    lastTaskByKey.set(key, result);
    return result;
  };
}
