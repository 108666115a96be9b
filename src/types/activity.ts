import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

export const openEventSchema = z.object({
  id: idSchema,
  saveId: idSchema,
  momentId: idSchema.nullable(),
  openedAt: timestampSchema,
});

export const recentSearchSchema = z.object({ text: z.string().min(1), usedAt: timestampSchema });

export type OpenEvent = z.infer<typeof openEventSchema>;
export type RecentSearch = z.infer<typeof recentSearchSchema>;
