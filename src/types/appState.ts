import { z } from 'zod';

import { timestampSchema } from './primitives';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LAYOUTS = ['cards', 'compact'] as const;
export const LANGUAGES = ['en', 'uk', 'es', 'de', 'fr'] as const;

export type Appearance = (typeof APPEARANCES)[number];
export type Layout = (typeof LAYOUTS)[number];
export type Language = (typeof LANGUAGES)[number];

/** Each field has its own fallback, so one missing or invalid value does not reset the others. */
export const appStateSchema = z.object({
  firstSaveAt: timestampSchema.nullable().catch(null),
  unlocked: z.boolean().catch(false),
  appearance: z.enum(APPEARANCES).catch('system'),
  layout: z.enum(LAYOUTS).catch('cards'),
  /** Null until the user chooses; the app then follows the device's language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  hasSeenOnboarding: z.boolean().catch(false),
  lastBackupAt: timestampSchema.nullable().catch(null),
  /** The last share that launched the app. Android delivers it again after process death. */
  lastLaunchShareText: z.string().nullable().catch(null),
});

export type AppState = z.infer<typeof appStateSchema>;
