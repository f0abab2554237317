import {useNavigation} from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {View} from 'react-native';
import {SignOutSheet} from '../../../components/Features/Account/SignOutSheet';
import {DownloadSettings} from '../../../components/Features/Profile/DownloadSettings';
import {NotificationSettings} from '../../../components/Features/Profile/NotificationSettings';
import {Screen} from '../../../components/layout/Screen';
import {ScreenBody} from '../../../components/layout/ScreenBody';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {AppText} from '../../../components/UI/AppText';
import {Button} from '../../../components/UI/Button';
import {ListRow} from '../../../components/UI/ListRow';
import {TextButton} from '../../../components/UI/TextButton';
import {useAppSelector} from '../../../redux/hooks';
import {selectProfile} from '../../../redux/selectors/account';
import {styles} from './styles';

export function Profile() {
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Profile" />
      <ScreenBody>
        <View style={styles.identity}>
          <AppText variant="title" isCentered>
            {profile?.name}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {profile?.email}
          </AppText>
        </View>
        <ListRow
          icon={SlidersHorizontal}
          title="Your answers"
          description="Reasons, pain areas, time and level"
          onPress={() => navigation.navigate('EditAnswers')}
        />
        <NotificationSettings />
        <DownloadSettings />
        <ListRow
          icon={HeartPulse}
          title="Practising safely"
          onPress={() => navigation.navigate('Safety')}
        />
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <Button
          label="Sign out"
          variant="outline"
          onPress={() => setIsConfirmingSignOut(true)}
          style={styles.signOutButton}
        />
        <TextButton
          label="Delete my account"
          isCentered
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScreenBody>
      <SignOutSheet
        description="Downloads and reminders leave this phone. Your practice history stays with your account."
        isOpen={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
