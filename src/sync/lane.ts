/** Runs tasks one at a time, in the order given. A failed task does not stop the next. */
export function createLane() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result> | Result): Promise<Result> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
