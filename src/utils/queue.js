/** Returns a function that runs async tasks one at a time, in the order given. */
export function createQueue() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    // The caller hears of a failure through `result`; the next task runs regardless.
    last = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
