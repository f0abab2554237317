import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {createBreathingRunner} from '../../services/breathing/breathingRunner';

/** A runner that pauses when the user leaves the screen or the app. */
export function useBreathingRunner() {
  const [runner] = useState(createBreathingRunner);
  const run = useSyncExternalStore(runner.subscribe, runner.getRun);

  useFocusEffect(useCallback(() => () => runner.pause(), [runner]));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        runner.pause();
      }
    });
    return () => {
      subscription.remove();
      runner.pause();
    };
  }, [runner]);

  return {runner, run};
}
