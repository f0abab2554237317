import {useNavigation} from '@react-navigation/native';
import {ResourcePlaceholder} from '../../../components/Features/Connection/ResourcePlaceholder';
import {Screen} from '../../../components/layout/Screen';
import {ScreenBody} from '../../../components/layout/ScreenBody';
import {TextButton} from '../../../components/UI/TextButton';
import {useResourceStatus} from '../../../hooks/General/useResource';
import {useAppDispatch} from '../../../redux/hooks';
import {signOut} from '../../../redux/thunks/account';
import {runInBackground} from '../../../services/logging';

const RESOURCES = ['profile'] as const;

/** Shown after a sign-in until the server says whether onboarding is done. */
export function ProfileLoading() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useResourceStatus(RESOURCES);
  return (
    <Screen>
      <ScreenBody>
        <ResourcePlaceholder
          status={status}
          subject="your profile"
          rowCount={4}
          rowHeight={140}
        />
        {status.problem !== null && (
          <>
            <TextButton
              label="Breathe now"
              isCentered
              onPress={() => navigation.navigate('BreathingBreak')}
            />
            <TextButton
              label="Sign out"
              isCentered
              onPress={() =>
                runInBackground('Signing out', dispatch(signOut()))
              }
            />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
