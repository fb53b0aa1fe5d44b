export type InTurn = <Result>(step: () => Promise<Result>) => Promise<Result>;

/** Runs steps one at a time, in the order given. One that fails does not hold up the next. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (step) => {
    const done = last.then(step);
    last = done.catch(() => undefined);
    return done;
  };
}
