import {useState} from 'react';
import type {ListedSession} from '../../domain/session';
import {useAppSelector} from '../../redux/hooks';
import {selectSession} from '../../redux/selectors/catalogue';

/** The listed session, or its last known version if it has since left the catalogue. */
export function useRetainedSession(
  sessionId: string,
): ListedSession | undefined {
  const listed = useAppSelector(state => selectSession(state, sessionId));
  const [retained, setRetained] = useState(listed);
  if (listed && listed !== retained) {
    setRetained(listed);
  }
  return listed ?? retained;
}
