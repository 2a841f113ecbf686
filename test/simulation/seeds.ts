// For a longer run: SIMULATION_SEEDS=10000 npx vitest run test/simulation
export const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 200);

/** Plays every seed, and adds up what each run counted. */
export const totalsOver = async (play: (seed: number) => Promise<Record<string, number>>) => {
  const totals = {};
  for (let seed = 0; seed < SEEDS; seed++) {
    const counts = await play(seed).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
    for (const [what, count] of Object.entries(counts)) totals[what] = (totals[what] ?? 0) + count;
  }
  console.info(totals);
  return totals;
};
