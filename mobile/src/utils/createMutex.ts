/** Gives a function that starts each piece of work only when the one before it has ended. */
export const createMutex = () => {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>) => {
    const turn = lastTurn.then(work, work);
    lastTurn = turn;
    return turn;
  };
};
