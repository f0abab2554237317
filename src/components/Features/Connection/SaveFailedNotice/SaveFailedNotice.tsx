import CloudOff from 'lucide-react-native/icons/cloud-off';
import {Notice} from '../../../UI/Notice';

export function SaveFailedNotice() {
  return (
    <Notice
      icon={CloudOff}
      title="Couldn't save"
      description="Check your connection and try again."
    />
  );
}
