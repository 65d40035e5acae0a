type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs each operation after the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastResult.then(operation, operation);
    lastResult = result;
    return result;
  };
}
