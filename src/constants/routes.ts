import type {NavigatorScreenParams} from '@react-navigation/native';
import type {Category} from '../domain/session';

export type TabParamList = {
  Home: undefined;
  Library: {category: Category} | undefined;
  Journey: undefined;
  Live: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  CreateAccount: undefined;
  SignIn: undefined;
  ResetPassword: {email: string} | undefined;
  ProfileLoading: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Player: {sessionId: string};
  /** `sessionId` is set when an animated session from the catalogue opens the break. */
  BreathingBreak: {sessionId: string} | undefined;
  Grounding: undefined;
  Safety: undefined;
  Privacy: undefined;
  Consistency: undefined;
  Profile: undefined;
  EditAnswers: undefined;
  DeleteAccount: undefined;
};

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` in every screen.
    interface RootParamList extends RootStackParamList {}
  }
}
