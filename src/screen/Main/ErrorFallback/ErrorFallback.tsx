import Sprout from 'lucide-react-native/icons/sprout';
import type {FallbackProps} from 'react-error-boundary';
import {Screen} from '../../../components/layout/Screen';
import {ScreenBody} from '../../../components/layout/ScreenBody';
import {EmptyState} from '../../../components/UI/EmptyState';

/** Replaces the navigator after a render error. Resetting mounts it again at its first screen. */
export function ErrorFallback({resetErrorBoundary}: FallbackProps) {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon={Sprout}
          title="Something went wrong"
          description="It's nothing you did, and your practice history is safe."
          action={{label: 'Back to the start', onPress: resetErrorBoundary}}
        />
      </ScreenBody>
    </Screen>
  );
}
