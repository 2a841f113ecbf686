/** Only what differs from `before`, so that a save cannot undo another supervisor's change. */
export const changesTo = <Values extends object>(
  before: NoInfer<Values>,
  after: Values,
): Partial<Values> => {
  const changes: Partial<Values> = {};
  for (const name in after) {
    if (JSON.stringify(after[name]) !== JSON.stringify(before[name])) changes[name] = after[name];
  }
  return changes;
};
