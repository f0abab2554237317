import Play from 'lucide-react-native/icons/play';
import {formatMinutes} from '../../../../domain/duration';
import {useOpenSession} from '../../../../hooks/Catalogue/useOpenSession';
import {useResumableSession} from '../../../../hooks/Player/useResumableSession';
import {ListRow} from '../../../UI/ListRow';

export function ContinueTile() {
  const openSession = useOpenSession();
  const resumable = useResumableSession();
  if (!resumable) {
    return null;
  }
  const {session, remainingSec} = resumable;
  return (
    <ListRow
      icon={Play}
      title="Continue"
      description={`${session.title} · ${formatMinutes(remainingSec)} left`}
      onPress={() => openSession(session)}
    />
  );
}
