/** A clock that stands still until a test moves it. */
export const testClock = (start: string | number | Date) => {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time),
    set: (to: string | number | Date) => void (time = new Date(to).getTime()),
    advance: (ms: number) => void (time += ms),
  };
};
