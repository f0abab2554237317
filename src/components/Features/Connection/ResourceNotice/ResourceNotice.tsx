import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ResourceStatus} from '../../../../hooks/General/useResource';
import {Notice} from '../../../UI/Notice';
import {OfflineNotice} from '../OfflineNotice';

interface ResourceNoticeProps {
  status: ResourceStatus;
  offlineDescription: string;
}

/** Shown beside stored data that could not be refreshed. */
export function ResourceNotice({
  status,
  offlineDescription,
}: ResourceNoticeProps) {
  if (status.problem === 'failed') {
    return (
      <Notice
        icon={CloudOff}
        title="Couldn't refresh"
        description="Showing what's saved."
        action={{label: 'Retry', onPress: status.refresh}}
      />
    );
  }
  return <OfflineNotice description={offlineDescription} />;
}
