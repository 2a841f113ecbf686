/** How many trips took each number of minutes. */
export type Histogram = Record<string, number>;

export const sumOf = <Key extends string>(rows: readonly Record<Key, number | null>[], key: Key) =>
  rows.reduce((sum, row) => sum + (row[key] ?? 0), 0);

export const roundedRatio = (part: number, whole: number) =>
  whole === 0 ? null : Math.round(part / whole);

/** The items that share each key. Node 20 has no `Map.groupBy`. */
export const groupsOf = <Item>(items: readonly Item[], keyOf: (item: Item) => string) => {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
};

export const countsOf = (values: readonly (string | number)[]): Record<string, number> =>
  Object.fromEntries(groupsOf(values, String).map((group) => [group[0], group.length]));

/** Percentiles are interpolated, like a spreadsheet's MEDIAN and PERCENTILE. */
export const spreadOf = (histogram: Histogram) => {
  const bins = Object.entries(histogram)
    .map(([key, trips]) => ({ minutes: Number(key), trips, total: Number(key) * trips }))
    .sort((a, b) => a.minutes - b.minutes);
  const trips = sumOf(bins, 'trips');

  const minutesAt = (rank: number) => {
    let passed = 0;
    return bins.find((bin) => (passed += bin.trips) > rank)?.minutes ?? 0;
  };
  const percentile = (percent: number) => {
    if (trips === 0) return null;
    const place = (trips - 1) * percent;
    const below = minutesAt(Math.floor(place / 100));
    const above = minutesAt(Math.ceil(place / 100));
    return Math.round(below + ((above - below) * (place % 100)) / 100);
  };

  return {
    trips,
    average_minutes: roundedRatio(sumOf(bins, 'total'), trips),
    median_minutes: percentile(50),
    p90_minutes: percentile(90),
  };
};
