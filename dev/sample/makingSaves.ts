import circuitCover from './covers/circuit.jpg';
import codeCover from './covers/code.jpg';
import dovetailCover from './covers/dovetail.jpg';
import typographyCover from './covers/typography.jpg';
import watercolourCover from './covers/watercolour.jpg';
import type { SampleSave } from './sampleTypes';

export const MAKING_SAVES: SampleSave[] = [
  {
    url: 'https://www.reddit.com/r/woodworking/comments/1g8p3xq/sharp_chisels/',
    title: 'What finally made your chisels properly sharp?',
    creator: 'r/woodworking',
    ageHours: 26,
    fields: { note: 'Top reply has the stone grits in order.', purpose: 'Reference' },
    topics: ['Woodwork'],
    tryEntry: ['workbench', 'Planned'],
  },
  {
    url: 'https://baselinejournal.substack.com/p/pairing-typefaces',
    title: 'Pairing typefaces without guessing',
    creator: 'Baseline Journal',
    cover: typographyCover,
    ageHours: 55,
    fields: {
      takeaway: 'Match the x-height, contrast everything else.',
      purpose: 'Inspiration',
      viewStatus: 'Viewed',
    },
    topics: ['Design'],
    tryEntry: ['painting', 'Worked'],
  },
  {
    url: 'https://www.youtube.com/watch?v=Lm3Pv6TyU9k',
    title: 'Your first dovetail, with three tools',
    creator: 'Small Shop Joinery',
    cover: dovetailCover,
    ageHours: 80,
    fields: {
      purpose: 'Learn',
      favourite: true,
      takeaway: 'Saw on the waste side, and leave the line.',
    },
    topics: ['Woodwork'],
    moments: [[540, 'Marking the pins from the tails']],
    steps: [
      ['Square the ends', true],
      ['Cut five practice tails', false],
    ],
    tryEntry: ['workbench', 'Tried'],
  },
  {
    url: 'https://medium.com/@noorhaddad/discriminated-unions-in-practice-7c1e5a2b9d30',
    title: 'Discriminated unions in practice',
    creator: 'Noor Haddad',
    cover: codeCover,
    ageHours: 88,
    fields: { purpose: 'Reference', takeaway: 'Model each state, not each flag.' },
    topics: ['TypeScript'],
  },
  {
    url: 'https://www.instagram.com/reel/C8vYk6HnJtB/',
    title: 'A wet-on-wet sky in five minutes',
    creator: '@paperandpigment',
    cover: watercolourCover,
    ageHours: 92,
    fields: { purpose: 'Inspiration' },
    topics: ['Design'],
    tryEntry: ['painting', 'Worked', 'Tape the paper down first.'],
  },
  {
    url: 'https://example.org/projects/bench-light',
    title: 'A dimmable bench light on a breadboard',
    creator: 'Solder Notes',
    cover: circuitCover,
    ageHours: 98,
    fields: { purpose: 'Try' },
    topics: ['Woodwork'],
    tryEntry: ['workbench', 'Planned'],
  },
  {
    url: 'https://example.com/guides/flattening-a-bench-top',
    ageHours: 110,
    fields: {},
    topics: ['Woodwork'],
    tryEntry: ['workbench', 'Planned'],
  },
  {
    url: 'https://example.org/docs/streams/backpressure',
    title: 'Backpressure in Node.js streams',
    creator: 'Runtime Handbook',
    ageHours: 112,
    fields: { purpose: 'Reference', note: 'Use pipeline, never pipe.' },
    topics: ['TypeScript'],
  },
  {
    url: 'https://x.com/gridsandgutters/status/1823456789012345678',
    title: 'Twelve posters, one grid',
    creator: '@gridsandgutters',
    ageHours: 118,
    fields: { purpose: 'Inspiration', archived: true },
    topics: ['Design'],
  },
];
