import type { UserContext } from '../context';
import { queryUserSubscriptions } from './subscriptions';

/** Also releases each store subscription, so that a new account can restore it. */
export async function removeSubscriptions({ firestore, userId }: UserContext): Promise<void> {
  const { docs: documents } = await queryUserSubscriptions(firestore, userId).get();
  await Promise.all(documents.map((document) => document.ref.delete()));
}
