import {useState} from 'react';
import type {ListedSession} from '../../domain/session';
import {useAppSelector} from '../../redux/hooks';
import {selectSession} from '../../redux/selectors/catalogue';

/** The listed session, or its last known version if it has since left the catalogue. */
export function useRetainedSession(
  sessionId: string | undefined,
): ListedSession | undefined {
  const listed = useAppSelector(state =>
    sessionId ? selectSession(state, sessionId) : undefined,
  );
  const [retained, setRetained] = useState(listed);
  if (listed && listed !== retained) {
    setRetained(listed);
  }
  return listed ?? retained;
}
