import { z } from 'zod';

/** Safe as a Firestore document id: no slash, and no leading underscore, which Firestore reserves. */
export const recordIdSchema = z.string().regex(/^[a-zA-Z0-9][\w-]{0,99}$/);
