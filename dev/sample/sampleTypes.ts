import type { Save } from '@/types/save';
import type { Outcome, TryList } from '@/types/tryList';

export const SAMPLE_TOPIC_NAMES = [
  'Guitar',
  'Cooking',
  'Woodwork',
  'Design',
  'TypeScript',
  'Houseplants',
  'Spanish',
] as const;

export const SAMPLE_TRY_LISTS = {
  dinners: {
    name: 'Weeknight dinners',
    status: 'Active',
    resultNote: 'One-pan dishes win. Bread is for weekends.',
  },
  practice: { name: 'Daily practice', status: 'Active', resultNote: '' },
  workbench: {
    name: 'First workbench',
    status: 'Paused',
    resultNote: 'Waiting for the vice to arrive.',
  },
  painting: {
    name: 'Sketchbook month',
    status: 'Completed',
    resultNote: 'Less paint, more water.',
  },
} satisfies Record<string, Omit<TryList, 'id' | 'createdAt'>>;

/** A link with its canned preview. The identifiers in the URLs are invented. */
export interface SampleLink {
  url: string;
  title?: string;
  creator?: string;
  cover?: number;
}

export interface SampleSave extends SampleLink {
  ageHours: number;
  fields: Partial<Save>;
  topics: (typeof SAMPLE_TOPIC_NAMES)[number][];
  moments?: [seconds: number, label: string][];
  steps?: [text: string, done: boolean][];
  photos?: [name: string, assetId: number][];
  relatedLinks?: [url: string, label: string][];
  tryEntry?: [tryListId: keyof typeof SAMPLE_TRY_LISTS, outcome: Outcome, resultNote?: string];
}
