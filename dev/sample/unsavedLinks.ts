import guitarCover from '@assets/covers/guitar.jpg';
import ramenCover from '@assets/covers/ramen.jpg';
import sourdoughCover from '@assets/covers/sourdough.jpg';

import type { SampleLink } from './sampleTypes';

/** Links that have a canned preview but are not in the sample vault, for simulated shares. */
export const UNSAVED_SAMPLE_LINKS: SampleLink[] = [
  {
    url: 'https://youtu.be/Zr7Kd2VbN4c?t=95',
    title: 'Barre Chords Without the Ache: Three Small Changes',
    creator: 'Fretwork Lessons',
    cover: guitarCover,
  },
  {
    url: 'https://www.tiktok.com/@brothnotes/video/7412345678901234599',
    title: 'Soy-marinated eggs for ramen',
    creator: '@brothnotes',
    cover: ramenCover,
  },
  {
    url: 'https://example.com/bread/scoring-patterns',
    title: 'Five scoring patterns for a first loaf',
    creator: 'Crumb School',
    cover: sourdoughCover,
  },
];
