import {useState} from 'react';
import {
  getNearestLengthSec,
  type BreathingOptions,
} from '../../domain/breathing/options';
import type {ListedSession} from '../../domain/session';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {breathingOptionsChanged} from '../../redux/slice/breathingSlice';

/** The stored options. The technique and length of `session` override them until the first save. */
export function useBreathingOptions(session: ListedSession | undefined) {
  const dispatch = useAppDispatch();
  const storedOptions = useAppSelector(state => state.breathing);
  const [sessionOptions, setSessionOptions] = useState(
    session?.techniqueId && {
      techniqueId: session.techniqueId,
      lengthSec: getNearestLengthSec(session.durationSec),
    },
  );
  const options: BreathingOptions = {...storedOptions, ...sessionOptions};

  function saveOptions(changes?: Partial<BreathingOptions>) {
    dispatch(breathingOptionsChanged({...sessionOptions, ...changes}));
    setSessionOptions(undefined);
  }

  return {options, saveOptions};
}
