import type {RouteProp} from '@react-navigation/native';
import Leaf from 'lucide-react-native/icons/leaf';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {EmptyState} from '../../../components/UI/EmptyState';
import type {RootStackParamList} from '../../../constants/routes';
import type {ListedSession} from '../../../domain/session';
import {PlaybackContext} from '../../../hooks/Player/usePlayback';
import {useRetainedSession} from '../../../hooks/Catalogue/useRetainedSession';
import {useSessionController} from '../../../hooks/Player/useSessionController';
import {PlayerContent} from './PlayerContent';

function SessionPlayer({session}: {session: ListedSession}) {
  const controller = useSessionController(session);
  return (
    <PlaybackContext value={controller}>
      <PlayerContent key={controller.getState().session.mediaVersion} />
    </PlaybackContext>
  );
}

export function Player({
  route,
}: {
  route: RouteProp<RootStackParamList, 'Player'>;
}) {
  const session = useRetainedSession(route.params.sessionId);
  if (session) {
    return <SessionPlayer key={session.id} session={session} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Session" leadingButton="close" />
      <EmptyState
        icon={Leaf}
        title="This session is no longer here"
        description="You'll find others in the Library."
      />
    </Screen>
  );
}
