import {useNavigation} from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import {View} from 'react-native';
import {OfflineNotice} from '../../../components/Features/Connection/OfflineNotice';
import {Screen} from '../../../components/layout/Screen';
import {ScreenBody} from '../../../components/layout/ScreenBody';
import {AppText} from '../../../components/UI/AppText';
import {Button} from '../../../components/UI/Button';
import {GlowRing} from '../../../components/UI/GlowRing';
import {Icon} from '../../../components/UI/Icon';
import {TextButton} from '../../../components/UI/TextButton';
import {useIsLargeText} from '../../../hooks/General/useIsLargeText';
import {useIsShortWindow} from '../../../hooks/General/useIsShortWindow';
import {styles} from './styles';

export function Welcome() {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  return (
    <Screen>
      <ScreenBody>
        <View style={styles.hero}>
          {!isShortWindow && !isLargeText && (
            <GlowRing size={208}>
              <View style={styles.disc}>
                <Icon source={Sprout} size={52} color="accent" />
              </View>
            </GlowRing>
          )}
          <AppText role="heading" variant="display" isCentered>
            Medical Yoga
          </AppText>
          <AppText
            color="textSecondary"
            isCentered
            style={!isLargeText && styles.tagline}>
            Gentle practice for sore, busy and anxious days.
          </AppText>
        </View>
        <OfflineNotice description="Breathing still works." />
        <Button
          label="Create an account"
          onPress={() => navigation.navigate('CreateAccount')}
        />
        <Button
          label="Sign in"
          variant="outline"
          onPress={() => navigation.navigate('SignIn')}
        />
        <View style={styles.links}>
          <TextButton
            label="Forgot password"
            onPress={() => navigation.navigate('ResetPassword')}
          />
          <TextButton
            label="Breathe now"
            onPress={() => navigation.navigate('BreathingBreak')}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}
