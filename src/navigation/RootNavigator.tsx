import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import {useReducedMotion} from 'react-native-reanimated';
import type {RootStackParamList} from '../constants/routes';
import {useAppSelector} from '../redux/hooks';
import {selectAccountPhase} from '../redux/selectors/account';
import {DeleteAccount} from '../screen/Account/DeleteAccount';
import {EditAnswers} from '../screen/Account/EditAnswers';
import {PrivacyNotice} from '../screen/Account/PrivacyNotice';
import {Profile} from '../screen/Account/Profile';
import {CreateAccount} from '../screen/Authentication/CreateAccount';
import {ResetPassword} from '../screen/Authentication/ResetPassword';
import {SignInForm} from '../screen/Authentication/SignInForm';
import {Welcome} from '../screen/Authentication/Welcome';
import {BreathingBreak} from '../screen/Breathing/BreathingBreak';
import {Grounding} from '../screen/Breathing/Grounding';
import {Safety} from '../screen/Breathing/Safety';
import {Consistency} from '../screen/Main/Consistency';
import {Onboarding} from '../screen/Onboarding/Onboarding';
import {ProfileLoading} from '../screen/Onboarding/ProfileLoading';
import {Player} from '../screen/Player/Player';
import {gradients} from '../theme/tokens';
import {TabNavigator} from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: gradients.day[0]},
};

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: {flex: 1},
};

/** With `getComponent`, Metro's inline requires evaluate a screen's modules only when it first opens. */
export function RootNavigator() {
  const phase = useAppSelector(selectAccountPhase);
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={THEME} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={
          isMotionReduced
            ? {...SCREEN_OPTIONS, animation: 'none'}
            : SCREEN_OPTIONS
        }>
        {phase === 'signedOut' && (
          <>
            <Stack.Screen name="Welcome" getComponent={() => Welcome} />
            <Stack.Screen
              name="CreateAccount"
              getComponent={() => CreateAccount}
            />
            <Stack.Screen name="SignIn" getComponent={() => SignInForm} />
            <Stack.Screen
              name="ResetPassword"
              getComponent={() => ResetPassword}
            />
          </>
        )}
        {phase === 'loadingProfile' && (
          <Stack.Screen
            name="ProfileLoading"
            getComponent={() => ProfileLoading}
          />
        )}
        {phase === 'onboarding' && (
          <Stack.Screen name="Onboarding" getComponent={() => Onboarding} />
        )}
        {phase === 'ready' && (
          <>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            {/* The back swipe would compete with the seek bar. */}
            <Stack.Screen
              name="Player"
              getComponent={() => Player}
              options={{gestureEnabled: false}}
            />
            {/* Detaching the Player under the calendar would end Android's playback service. */}
            <Stack.Screen
              name="Consistency"
              getComponent={() => Consistency}
              options={{detachPreviousScreen: false}}
            />
            <Stack.Screen name="Profile" getComponent={() => Profile} />
            <Stack.Screen name="EditAnswers" getComponent={() => EditAnswers} />
            <Stack.Screen
              name="DeleteAccount"
              getComponent={() => DeleteAccount}
            />
          </>
        )}
        {/* Open to everyone. The key closes these screens when the phase changes. */}
        <Stack.Group navigationKey={phase}>
          <Stack.Screen
            name="BreathingBreak"
            getComponent={() => BreathingBreak}
          />
          <Stack.Screen name="Grounding" getComponent={() => Grounding} />
          <Stack.Screen name="Safety" getComponent={() => Safety} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyNotice} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
