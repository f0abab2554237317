import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ComponentProps} from 'react';
import type {ResourceStatus} from '../../../../hooks/General/useResource';
import {EmptyState} from '../../../UI/EmptyState';
import {Skeleton} from '../../../UI/Skeleton';

interface ResourcePlaceholderProps extends ComponentProps<typeof Skeleton> {
  status: ResourceStatus;
  /** Completes "Couldn't load …". */
  subject: string;
}

/** Shown in place of data that has never been fetched. */
export function ResourcePlaceholder({
  status,
  subject,
  ...skeletonProps
}: ResourcePlaceholderProps) {
  const action = {label: 'Retry', onPress: status.refresh};
  if (status.problem === 'offline') {
    return (
      <EmptyState
        icon={WifiOff}
        title="You're offline"
        description={`Connect to load ${subject}.`}
        action={action}
      />
    );
  }
  if (status.problem === 'failed') {
    return (
      <EmptyState
        icon={CloudOff}
        title={`Couldn't load ${subject}`}
        description="Check your connection and try again."
        action={action}
      />
    );
  }
  return <Skeleton {...skeletonProps} />;
}
