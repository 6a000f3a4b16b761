import { randomUUID } from 'expo-crypto';

let deferred: { id: string; action(): void } | undefined;

/** Keeps the latest locked action while Membership is open. Returns its id, which fits in route parameters. */
export function deferAction(action: () => void): string {
  deferred = { id: randomUUID(), action };
  return deferred.id;
}

/** Returns the action of `id` at most once. */
export function takeDeferredAction(id: string): (() => void) | undefined {
  if (deferred?.id !== id) return undefined;
  const { action } = deferred;
  deferred = undefined;
  return action;
}
