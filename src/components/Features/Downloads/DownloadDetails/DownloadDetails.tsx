import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import {formatBytes} from '../../../../domain/quantity';
import type {ListedSession} from '../../../../domain/session';
import {useDownload} from '../../../../hooks/Downloads/useDownload';
import {useAppDispatch} from '../../../../redux/hooks';
import {mobileDataAllowed} from '../../../../redux/slice/downloadsSlice';
import {IconLabel} from '../../../UI/IconLabel';
import {ListRow} from '../../../UI/ListRow';
import {Notice} from '../../../UI/Notice';

/** The download's size and progress, or what is holding it up and the way forward. */
export function DownloadDetails({session}: {session: ListedSession}) {
  const dispatch = useAppDispatch();
  const {status, percent, startDownload} = useDownload(session);
  const size = session.mediaBytes ? formatBytes(session.mediaBytes) : null;
  const sizeSuffix = size ? ` · ${size}` : '';

  switch (status) {
    case 'none':
      return size ? (
        <IconLabel icon={Download} label={`${size} to keep offline`} />
      ) : null;
    case 'queued':
      return (
        <IconLabel icon={Download} label={`Waiting to download${sizeSuffix}`} />
      );
    case 'downloading':
      return (
        <IconLabel
          icon={Download}
          label={`Downloading · ${percent}%${size ? ` of ${size}` : ''}`}
        />
      );
    case 'done':
      return (
        <IconLabel
          icon={CircleCheck}
          label={`Downloaded${sizeSuffix}`}
          color="accent"
        />
      );
    case 'waiting-for-wifi':
      return (
        <Notice
          icon={Wifi}
          title="Waiting for Wi-Fi"
          description="The download will start by itself."
          action={{
            label: 'Allow mobile data',
            onPress: () => dispatch(mobileDataAllowed(true)),
          }}
        />
      );
    case 'failed':
    case 'storage-full':
      return (
        <ListRow
          icon={RotateCw}
          title="Download failed – tap to retry"
          description={
            status === 'storage-full'
              ? "Your phone's storage is full. Free some space first."
              : undefined
          }
          onPress={startDownload}
        />
      );
  }
}
