type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    // A rejection belongs to the caller of the rejected task, so the next task runs either way.
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
