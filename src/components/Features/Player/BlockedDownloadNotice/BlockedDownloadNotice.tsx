import {View, type StyleProp, type ViewStyle} from 'react-native';
import {
  usePlayback,
  usePlayerSession,
} from '../../../../hooks/Player/usePlayback';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectDownloadStatus,
  type DownloadStatus,
} from '../../../../redux/selectors/downloads';
import {DownloadDetails} from '../../Downloads/DownloadDetails';

const BLOCKED_STATUSES: DownloadStatus[] = [
  'queued',
  'waiting-for-wifi',
  'failed',
  'storage-full',
];

/** A download that is waiting or has failed, which the header's button cannot show. */
export function BlockedDownloadNotice({style}: {style?: StyleProp<ViewStyle>}) {
  const session = usePlayerSession();
  const status = useAppSelector(state =>
    selectDownloadStatus(state, session.id),
  );
  // "Download needed" includes the same details.
  const isDuplicate = usePlayback(({failure}) => failure === 'offline');
  if (isDuplicate || !BLOCKED_STATUSES.includes(status)) {
    return null;
  }
  return (
    <View style={style}>
      <DownloadDetails session={session} />
    </View>
  );
}
