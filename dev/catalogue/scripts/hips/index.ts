import * as supine from '../../poses/supine';
import type {VideoScript} from '../../script';
import {MOVEMENT_CAUTION} from '../cautions';
import {COOL_DOWN} from './coolDown';
import {MOBILITY} from './mobility';
import {STRETCHES} from './stretches';
import {WARM_UP} from './warmUp';

export const HIPS: VideoScript = {
  slug: 'hips',
  id: 'e3960b7d-28c1-4f54-b6a2-8d5f1c3e9003',
  title: 'Room for the hips',
  category: 'full',
  mediaType: 'video',
  description:
    'Roll, slide, circle and stretch, so that your hips move in every direction. You lie on your back throughout, with no weight on your knees.',
  props: 'a mat and two cushions',
  caution: `${MOVEMENT_CAUTION} After hip surgery, or if you are pregnant, ask your clinician first.`,
  focusTags: ['hips', 'knees', 'mobility', 'pain'],
  publishedAt: '2026-11-17T09:00:00.000Z',
  poster: {pose: supine.LEG_RAISED.right, center: [-12, 45], width: 236},
  initialPose: supine.KNEES_BENT,
  chapters: [...WARM_UP, ...MOBILITY, ...STRETCHES, ...COOL_DOWN],
};
