import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  usePlayback,
  usePlayerSession,
} from '../../../../hooks/Player/usePlayback';
import {Notice} from '../../../UI/Notice';
import {DownloadDetails} from '../../Downloads/DownloadDetails';

export function PlaybackFailureNotice() {
  const session = usePlayerSession();
  const failure = usePlayback(state => state.failure);
  const hasPlayed = usePlayback(state => state.secondsPlayed > 0);

  switch (failure) {
    case null:
      return null;
    case 'offline':
      return (
        <>
          <Notice
            icon={WifiOff}
            title="Download needed"
            description="This one isn't on your phone yet. You can play it when you're back online."
          />
          <DownloadDetails session={session} />
        </>
      );
    case 'load':
      return (
        <Notice
          icon={CloudOff}
          title="Couldn't load this session"
          description={
            hasPlayed
              ? "You'll carry on from where you were."
              : 'Check your connection, then try again.'
          }
        />
      );
  }
}
