import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {ListedSession} from '../../domain/session';

export function useOpenSession(): (session: ListedSession) => void {
  const navigation = useNavigation();
  return useCallback(
    session => {
      if (session.mediaType === 'animated') {
        navigation.navigate('BreathingBreak', {sessionId: session.id});
      } else {
        navigation.navigate('Player', {sessionId: session.id});
      }
    },
    [navigation],
  );
}
