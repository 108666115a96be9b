import { z } from 'zod';

import { MAX_TOPIC_NAME_LENGTH } from '@/constants/limits';

import { idSchema, positionSchema } from './primitives';

export const topicSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(MAX_TOPIC_NAME_LENGTH),
  position: positionSchema,
});

export const saveTopicSchema = z.object({ saveId: idSchema, topicId: idSchema });

export type Topic = z.infer<typeof topicSchema>;

/** Both added fields ignore archived saves, as the Topic's list does. */
export interface TopicSummary extends Topic {
  saveCount: number;
  coverImageUrl: string | null;
}
