/** Returns a function that runs async work one call at a time, in order. */
export const createMutex = () => {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>) => {
    const turn = lastTurn.then(work, work);
    lastTurn = turn;
    return turn;
  };
};
