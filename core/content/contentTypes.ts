import type { z } from 'zod';

import events from '@/content/events.json';
import moves from '@/content/moves.json';
import plans from '@/content/plans.json';
import routines from '@/content/routines.json';
import teamTasks from '@/content/teamTasks.json';
import { eventSchema } from '@/core/schemas/event';
import { moveSchema } from '@/core/schemas/move';
import { planSchema } from '@/core/schemas/plan';
import { publishedRoutineSchema } from '@/core/schemas/routine';
import { taskTemplateSchema } from '@/core/teams/teamTask';

import { type ContentTypeDefinition, defineContentType } from './defineContentType';

/** Each key is the base name of a file in `content/`. */
const DEFINITIONS = {
  events: defineContentType({ schema: eventSchema, defaultEntries: events }),
  moves: defineContentType({ schema: moveSchema, defaultEntries: moves }),
  routines: defineContentType({
    schema: publishedRoutineSchema,
    defaultEntries: routines,
    getReferences: (routine) =>
      routine.moves.map(({ moveId }, index) => ({
        path: ['moves', index, 'moveId'],
        type: 'moves',
        id: moveId,
      })),
  }),
  plans: defineContentType({
    schema: planSchema,
    defaultEntries: plans,
    getReferences: ({ coverMoveId, routineIds }) => [
      { path: ['coverMoveId'], type: 'moves', id: coverMoveId },
      ...routineIds.flatMap((id, index) =>
        id ? [{ path: ['routineIds', index], type: 'routines', id }] : [],
      ),
    ],
  }),
  teamTasks: defineContentType({ schema: taskTemplateSchema, defaultEntries: teamTasks }),
};

export type ContentType = keyof typeof DEFINITIONS;
type Entries = { [Type in ContentType]: z.infer<(typeof DEFINITIONS)[Type]['schema']> };
type ContentOf<Type extends ContentType> = Entries[Type];
export type Catalog = { [Type in ContentType]: readonly ContentOf<Type>[] };
/** Unvalidated entries by type name. */
export type RawCatalog = Partial<Record<string, readonly unknown[]>>;

export const CONTENT_TYPES: Record<ContentType, ContentTypeDefinition<{ id: string }>> = DEFINITIONS;
export const CONTENT_TYPE_NAMES = Object.keys(DEFINITIONS) as ContentType[];
