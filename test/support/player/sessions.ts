import {buildListedSession} from '../app/builders';

export const MEDITATION = buildListedSession({
  title: 'Meditation title',
  durationSec: 600,
  hasCaptions: true,
});

export const NIDRA = buildListedSession({
  title: 'Nidra title',
  category: 'nidra',
  durationSec: 1800,
  hasCaptions: true,
  chapters: [
    {startSec: 0, title: 'Settling'},
    {startSec: 300, title: 'Body'},
    {startSec: 900, title: 'Imagery'},
    {startSec: 1200, title: 'Stillness'},
    {startSec: 1620, title: 'Coming back', kind: 'return'},
  ],
});

export const PRACTICE = buildListedSession({
  title: 'Practice title',
  category: 'full',
  mediaType: 'video',
  durationSec: 2700,
  hasCaptions: true,
  chapters: [
    {startSec: 0, title: 'Arriving'},
    {startSec: 300, title: 'Kneeling', loads: ['knees']},
    {startSec: 900, title: 'Bridges', loads: ['back']},
    {startSec: 2400, title: 'Closing rest', kind: 'rest'},
  ],
});
