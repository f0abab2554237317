import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useServices} from '../../../../context/ServicesContext';
import {useAppSelector} from '../../../../redux/hooks';
import {selectIsOnline} from '../../../../redux/selectors/runtime';
import {runInBackground} from '../../../../services/logging';
import {Notice} from '../../../UI/Notice';

/** Renders nothing while the device is online. */
export function OfflineNotice({description}: {description: string}) {
  const {network} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return (
    <Notice
      icon={WifiOff}
      title="You're offline"
      description={description}
      action={{
        label: 'Retry',
        onPress: () =>
          runInBackground('Reading the network state', network.refresh()),
      }}
    />
  );
}
