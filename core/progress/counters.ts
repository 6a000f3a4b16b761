/** Positive integer amounts by bucket. Additions commute and can be undone, so their order never matters. */
type Counter = Record<string, number>;

/** Counters by name, stored as one value on a device and as one document on the server. */
export type Aggregate = Partial<Record<string, Counter>>;

/** The aggregates that have been loaded, by id. One that was never stored is loaded as an empty object. */
export type AggregateSet = Record<string, Aggregate>;

/** Mutates `aggregate`. Empty buckets and counters are removed, so equal histories give equal aggregates. */
export function addToCounter(
  aggregate: Aggregate,
  name: string,
  bucket: string | number,
  amount: number,
): void {
  const counter = (aggregate[name] ??= {});
  counter[bucket] = (counter[bucket] ?? 0) + amount;
  if (counter[bucket] > 0) return;
  delete counter[bucket];
  if (Object.keys(counter).length === 0) delete aggregate[name];
}
