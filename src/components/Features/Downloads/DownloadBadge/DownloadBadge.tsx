import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Wifi from 'lucide-react-native/icons/wifi';
import type {ListedSession} from '../../../../domain/session';
import {useDownload} from '../../../../hooks/Downloads/useDownload';
import {useAppSelector} from '../../../../redux/hooks';
import {selectIsOnline} from '../../../../redux/selectors/runtime';
import {IconLabel} from '../../../UI/IconLabel';

/** A list item's one-line download state. */
export function DownloadBadge({session}: {session: ListedSession}) {
  const {status, percent} = useDownload(session);
  const isOnline = useAppSelector(selectIsOnline);

  if (!isOnline && status !== 'done' && session.mediaType !== 'animated') {
    return <IconLabel icon={CloudOff} label="Download needed" />;
  }
  switch (status) {
    case 'none':
      return null;
    case 'done':
      return <IconLabel icon={CircleCheck} label="Downloaded" color="accent" />;
    case 'downloading':
      return <IconLabel icon={Download} label={`Downloading · ${percent}%`} />;
    case 'queued':
      return <IconLabel icon={Download} label="Waiting to download" />;
    case 'waiting-for-wifi':
      return <IconLabel icon={Wifi} label="Waiting for Wi-Fi" />;
    case 'failed':
    case 'storage-full':
      return <IconLabel icon={Info} label="Download didn't finish" />;
  }
}
