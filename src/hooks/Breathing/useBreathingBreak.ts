import {useEffect, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import type {BreakLengthSec} from '../../domain/breathing/options';
import {createTimeline, LEAD_IN_MS} from '../../domain/breathing/timeline';
import {getLocalDate, type LocalDate} from '../../domain/localDate';
import {TECHNIQUE_SESSION_IDS} from '../../domain/techniqueIds';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectAccountPhase} from '../../redux/selectors/account';
import {recordCompletion} from '../../redux/thunks/completions';
import {runInBackground} from '../../services/logging';
import {useRetainedSession} from '../Catalogue/useRetainedSession';
import {useHardwareBack} from '../General/useHardwareBack';
import {useKeepAwake} from '../General/useKeepAwake';
import {useBreathingOptions} from './useBreathingOptions';
import {useBreathingRunner} from './useBreathingRunner';
import {useSilencedAlerts} from './useSilencedAlerts';

export function useBreathingBreak(sessionId: string | undefined) {
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const session = useRetainedSession(sessionId);
  const {options, saveOptions} = useBreathingOptions(session);
  const {runner, run} = useBreathingRunner();
  const [completionDate, setCompletionDate] = useState<LocalDate | null>(null);
  const hasCalendar = useAppSelector(selectAccountPhase) === 'ready';

  useSilencedAlerts(run?.status === 'running');
  useKeepAwake(run?.status === 'running');
  useHardwareBack(run && run.status !== 'finished' ? runner.reset : null);
  useEffect(
    () =>
      options.areHapticsOn
        ? runner.subscribeToCues(cue => haptics.play(cue))
        : undefined,
    [haptics, options.areHapticsOn, runner],
  );

  function startBreak(lengthSec: BreakLengthSec) {
    const practice = {
      sessionId:
        session?.techniqueId === options.techniqueId
          ? session.id
          : TECHNIQUE_SESSION_IDS[options.techniqueId],
      startedAtMs: Date.now() + LEAD_IN_MS,
      secondsPlayed: lengthSec,
    };
    runner.start(createTimeline(options, lengthSec), delayMs => {
      const completedAtMs = Date.now() - delayMs;
      runInBackground(
        'Recording a breathing break',
        dispatch(recordCompletion({...practice, completedAtMs})),
      );
      setCompletionDate(getLocalDate(completedAtMs));
    });
    setCompletionDate(null);
    saveOptions();
  }

  return {
    session,
    options,
    saveOptions,
    runner,
    run,
    startBreak,
    /** Null until the break is complete, and whenever there is no calendar to link to. */
    creditedDate: hasCalendar ? completionDate : null,
  };
}
