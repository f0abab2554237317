import type {PainArea} from '../domain/answers';
import type {AmbientSound, Ending} from '../domain/playback/options';
import {formatCount} from '../domain/quantity';
import type {Category} from '../domain/session';

export const ENDING_LABELS: Record<Ending, string> = {
  return: 'Bring me back',
  sleep: 'Let me sleep',
};

export const AMBIENT_SOUND_LABELS: Record<AmbientSound, string> = {
  none: 'Off',
  rain: 'Rain',
  waves: 'Waves',
};

export function getChapterListTitle(category: Category): string {
  return category === 'nidra' ? 'Stages' : 'Chapters';
}

export function formatSleepTimer(minutes: number): string {
  return minutes === 0 ? 'Off' : formatCount(minutes, 'minute');
}

export function describeLoadedAreas(areas: readonly PainArea[]): string {
  const names = [areas.slice(0, -1).join(', '), areas[areas.length - 1]]
    .filter(Boolean)
    .join(' and ');
  return names === 'knees' ? 'Weight on the knees' : `Works the ${names}`;
}

/** Screen readers read "5:00" as a time of day. */
export function formatSpokenDuration(seconds: number): string {
  const minutes = formatCount(Math.floor(seconds / 60), 'minute');
  return seconds % 60 === 0
    ? minutes
    : `${minutes} ${formatCount(seconds % 60, 'second')}`;
}
