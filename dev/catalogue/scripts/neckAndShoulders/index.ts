import * as front from '../../poses/chairFront';
import * as profile from '../../poses/chairSide';
import type {VideoScript} from '../../script';
import {NECK_CAUTION} from '../cautions';
import {COOL_DOWN} from './coolDown';
import {NECK} from './neck';
import {WARM_UP} from './warmUp';

export const NECK_AND_SHOULDERS: VideoScript = {
  slug: 'neck-and-shoulders',
  id: 'b0e54a19-93d7-4c68-a1f3-62d8c5e07a01',
  title: 'Soft neck and shoulders',
  category: 'full',
  mediaType: 'video',
  description:
    'A whole practice on a chair. Warm the shoulders and upper back first, then move the neck slowly in each direction. There is no getting down to the floor, and no weight on your knees.',
  props: 'a steady chair without arms',
  caution: NECK_CAUTION,
  focusTags: ['neck', 'shoulders', 'stress', 'mobility', 'pain'],
  publishedAt: '2026-11-10T09:00:00.000Z',
  poster: {pose: front.SIDE_REACH.right, center: [4, 97], width: 250},
  initialPose: profile.SEATED,
  chapters: [...WARM_UP, ...NECK, ...COOL_DOWN],
};
