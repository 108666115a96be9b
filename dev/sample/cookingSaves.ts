import onionsCover from '@assets/covers/onions.jpg';
import ramenCover from '@assets/covers/ramen.jpg';
import sourdoughCover from '@assets/covers/sourdough.jpg';

import plantsCover from './covers/plants.jpg';
import type { SampleSave } from './sampleTypes';

export const COOKING_SAVES: SampleSave[] = [
  {
    url: 'https://www.instagram.com/reel/C9xTm4PoLqA/',
    title: 'Deep, jammy onions in one pan',
    creator: '@slowpankitchen',
    cover: onionsCover,
    ageHours: 30,
    fields: {
      note: 'Lid on for ten minutes, then let them caramelise slowly with no sugar.',
      purpose: 'Try',
      favourite: true,
      viewStatus: 'Viewed',
    },
    topics: ['Cooking'],
    photos: [['After 40 minutes.jpg', onionsCover]],
    tryEntry: ['dinners', 'Worked', 'Took 40 minutes, not 20. Worth it.'],
  },
  {
    url: 'https://www.tiktok.com/@brothnotes/video/7412345678901234567',
    title: 'Weeknight miso ramen',
    creator: '@brothnotes',
    cover: ramenCover,
    ageHours: 70,
    fields: { purpose: 'Try', viewStatus: 'Viewed' },
    topics: ['Cooking'],
    steps: [
      ['Caramelise the miso before the stock', true],
      ['Six and a half minutes for the eggs', true],
    ],
    tryEntry: ['dinners', 'Worked'],
  },
  {
    url: 'https://www.youtube.com/watch?v=Hb5Nw8QeR2s',
    title: 'Shaping a wet sourdough',
    creator: 'Crumb School',
    cover: sourdoughCover,
    ageHours: 76,
    fields: { note: 'Wet hands, light touch.', purpose: 'Try', viewStatus: 'Viewed' },
    topics: ['Cooking'],
    moments: [
      [185, 'Pre-shape'],
      [420, 'Building tension'],
      [731, 'Into the basket'],
      [1100, 'How dark a caramel crust should be'],
    ],
    tryEntry: ['dinners', 'DidntWork'],
  },
  {
    url: 'https://example.com/kitchen-garden/basil-oil',
    title: 'Basil oil from cuttings',
    creator: 'Windowsill Garden',
    cover: plantsCover,
    ageHours: 84,
    fields: {
      contentType: 'article',
      purpose: 'Try',
      note: 'Blanch first, so it stays green. Good on crème fraîche.',
    },
    topics: ['Cooking', 'Houseplants'],
    tryEntry: ['dinners', 'Planned'],
  },
  {
    url: 'https://www.tiktok.com/@abuelacocina/video/7398765432109876543',
    ageHours: 100,
    fields: { purpose: 'Fun', note: 'Tortilla, explained slowly enough to follow in Spanish.' },
    topics: ['Cooking'],
  },
  {
    url: 'https://www.instagram.com/p/C7nRb2WsKdE/',
    title: 'Rooting cuttings in water, week by week',
    creator: '@windowsillgarden',
    cover: plantsCover,
    ageHours: 108,
    fields: { purpose: 'Inspiration' },
    topics: ['Houseplants'],
    tryEntry: ['painting', 'Skipped'],
  },
];
