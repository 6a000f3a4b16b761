import { hasActiveMembership } from '@/core/membership/hasActiveMembership';

import type { Handler } from '../context';
import { requireOwner } from '../sync/requireOwner';
import { readEntitlement } from './readEntitlement';
import { recheckDocuments } from './recheckSubscriptions';
import { queryUserSubscriptions } from './subscriptions';

/** Runs the due checks of a lapsed membership first, so that a renewal does not wait for the scheduled job. */
export const getEntitlement: Handler<'getEntitlement'> = async (context, { ownerId }) => {
  requireOwner(context, ownerId);
  const nowMs = context.getNowMs();
  const entitlement = await readEntitlement(context);
  if (entitlement === null || hasActiveMembership(entitlement, nowMs)) return { entitlement };

  const { docs: documents } = await queryUserSubscriptions(context.firestore, ownerId).get();
  const dueDocuments = documents.filter((document) => (document.data().nextCheckMs ?? Infinity) <= nowMs);
  await recheckDocuments(context, dueDocuments);
  return { entitlement: dueDocuments.length > 0 ? await readEntitlement(context) : entitlement };
};
