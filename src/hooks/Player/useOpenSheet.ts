import {useEffect, useState} from 'react';
import {hasFadedOut} from '../../domain/playback/selectors';
import {usePlayback} from './usePlayback';

export type SheetName = 'chapters' | 'ambientSound' | 'sleepTimer';

/** A sheet closes when playback is over, since it would stay lit above the dimmed screen. */
export function useOpenSheet() {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const isOver = usePlayback(
    state => state.phase === 'ended' || hasFadedOut(state),
  );
  useEffect(() => {
    if (isOver) {
      setOpenSheet(null);
    }
  }, [isOver]);
  return [openSheet, setOpenSheet] as const;
}
