import type {AvailableMinutes, Level, PainAnswer} from '../domain/answers';
import type {Category, FocusTag, MediaType} from '../domain/session';

export const FOCUS_LABELS: Record<FocusTag | PainAnswer, string> = {
  neck: 'Neck',
  shoulders: 'Shoulders',
  back: 'Back',
  hips: 'Hips',
  knees: 'Knees',
  none: 'None',
  pain: 'Pain',
  anxiety: 'Anxiety',
  stress: 'Stress',
  sleep: 'Sleep',
  mobility: 'Mobility',
};

export const CATEGORY_LABELS: Record<
  Category,
  {singular: string; plural: string}
> = {
  hardday: {singular: 'Hard-day practice', plural: 'Hard-day practices'},
  full: {singular: 'Full practice', plural: 'Full practices'},
  meditation: {singular: 'Meditation', plural: 'Meditations'},
  nidra: {singular: 'Yoga nidra', plural: 'Yoga nidra'},
  breathing: {singular: 'Breathing', plural: 'Breathing'},
};

export const MEDIA_TYPE_LABELS: Record<MediaType, string> = {
  video: 'Video',
  audio: 'Audio',
  animated: 'Guided circle',
};

export const AVAILABLE_MINUTES_LABELS: Record<AvailableMinutes, string> = {
  5: '5 minutes',
  15: '15 minutes',
  30: '30+ minutes',
};

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  some: 'Some experience',
  regular: 'Regular practice',
};
