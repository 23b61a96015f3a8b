type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks in sequence. A rejected task does not stop the next one. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
