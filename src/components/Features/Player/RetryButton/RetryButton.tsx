import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useServices} from '../../../../context/ServicesContext';
import {usePlaybackController} from '../../../../hooks/Player/usePlayback';
import {runInBackground} from '../../../../services/logging';
import {Button} from '../../../UI/Button';

export function RetryButton() {
  const {network} = useServices();
  const {sendEvent} = usePlaybackController();

  function retryLoad() {
    runInBackground('Refreshing the network state', network.refresh());
    sendEvent({type: 'retry'});
  }

  return <Button icon={RotateCw} label="Retry" onPress={retryLoad} />;
}
