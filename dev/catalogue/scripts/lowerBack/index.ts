import * as allFours from '../../poses/allFours';
import * as supine from '../../poses/supine';
import type {VideoScript} from '../../script';
import {MOVEMENT_CAUTION} from '../cautions';
import {COOL_DOWN} from './coolDown';
import {KNEELING} from './kneeling';
import {WARM_UP} from './warmUp';

export const LOWER_BACK: VideoScript = {
  slug: 'lower-back',
  id: '48b7f1c2-d6a0-4937-8e5c-a20f6d4b1e02',
  title: 'Ease for the lower back',
  category: 'full',
  mediaType: 'video',
  description:
    'Slow rocking, a little steadying work and an easy twist, with a long rest at the end. Three chapters are on hands and knees, and the practice still flows if you leave them out.',
  props: 'a mat and a folded blanket',
  caution: MOVEMENT_CAUTION,
  focusTags: ['back', 'pain', 'mobility'],
  publishedAt: '2026-11-24T09:00:00.000Z',
  poster: {pose: allFours.CHILD, center: [10, 26], width: 204},
  initialPose: supine.KNEES_BENT,
  chapters: [...WARM_UP, ...KNEELING, ...COOL_DOWN],
};
