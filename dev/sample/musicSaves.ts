import guitarCover from '@assets/covers/guitar.jpg';
import podcastCover from '@assets/covers/podcast.jpg';

import pianoCover from './covers/piano.jpg';
import type { SampleSave } from './sampleTypes';

export const MUSIC_SAVES: SampleSave[] = [
  {
    url: 'https://youtu.be/q3Xw9LmT0aE?t=95',
    title: 'Fingerpicking for Beginners: The One Pattern You Need',
    creator: 'Fretwork Lessons',
    cover: guitarCover,
    ageHours: 2,
    fields: {
      personalTitle: 'Travis picking, slowed right down',
      takeaway: 'Get the thumb automatic before adding any melody.',
      note: 'The first lesson that explains the thumb slowly enough.',
      purpose: 'Learn',
      favourite: true,
      viewStatus: 'Viewed',
    },
    topics: ['Guitar'],
    moments: [
      [95, 'The basic roll'],
      [250, 'Thumb pattern on its own'],
      [768, 'Adding the melody'],
    ],
    steps: [
      ['Thumb alone at 60 bpm', true],
      ['Add the pinch on beat one', false],
      ['Play through C, Am, F, G', false],
    ],
    photos: [
      ['Bass notes.jpg', pianoCover],
      ['Hand position.jpg', guitarCover],
    ],
    relatedLinks: [['https://example.com/tabs/freight-train', 'Tab for Freight Train']],
    tryEntry: ['practice', 'Tried', 'Steady at 70 bpm, falls apart at 80.'],
  },
  {
    url: 'https://open.spotify.com/episode/5kTq8LmZr2Vx7NcYw0eBd1',
    title: 'Why short daily practice beats the weekend marathon',
    creator: 'The Practice Room',
    cover: podcastCover,
    ageHours: 50,
    fields: { purpose: 'Learn', takeaway: 'Stop while it still feels easy.' },
    topics: ['Guitar'],
    moments: [
      [754, 'The ten-minute rule'],
      [3725, 'Listener questions'],
    ],
    tryEntry: ['practice', 'Worked'],
  },
  {
    url: 'https://vimeo.com/812345670',
    title: 'Chord inversions at the piano',
    creator: 'Mara Lindqvist',
    cover: pianoCover,
    ageHours: 96,
    fields: { purpose: 'Learn', note: 'Easier to see on keys, then move it to the fretboard.' },
    topics: ['Guitar'],
    moments: [[312, 'First inversion of F#m7']],
    tryEntry: ['practice', 'Planned'],
  },
  {
    url: 'https://www.reddit.com/r/guitarlessons/comments/1h4k2mz/metronome_games/',
    title: 'Metronome games that fixed my rushing',
    creator: 'r/guitarlessons',
    ageHours: 104,
    fields: { purpose: 'Try' },
    topics: ['Guitar'],
    tryEntry: ['practice', 'Planned'],
  },
  {
    url: 'https://podcasts.apple.com/gb/podcast/the-luthiers-bench/id1598765432?i=1000698765432',
    title: 'What makes a cheap guitar sound good',
    creator: 'The Luthier’s Bench',
    cover: podcastCover,
    ageHours: 116,
    fields: { purpose: 'Fun', archived: true },
    topics: ['Guitar', 'Woodwork'],
  },
];
