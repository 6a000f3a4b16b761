import { ApiError } from '@/core/api/errors';

import type { Handler } from '../context';
import { readPkTarget } from './readPkTarget';

export const getPkTarget: Handler<'getPkTarget'> = async (context, { targetId }) => {
  const target = await readPkTarget(context, targetId, context.getNowMs());
  if (!target) throw new ApiError('not-found', 'targetId names no record that is open to the caller.');
  return target;
};
