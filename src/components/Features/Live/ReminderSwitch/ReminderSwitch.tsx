import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import type {LiveClass} from '../../../../domain/liveClass';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectAreNotificationsOn} from '../../../../redux/selectors/account';
import {selectIsReminderOn} from '../../../../redux/selectors/live';
import {reminderToggled} from '../../../../redux/slice/liveSlice';
import {SwitchRow} from '../../../UI/SwitchRow';
import {TextButton} from '../../../UI/TextButton';
import {PermissionHint, SETTINGS_HINT} from '../PermissionHint';

export function ReminderSwitch({liveClass}: {liveClass: LiveClass}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOn = useAppSelector(state => selectIsReminderOn(state, liveClass.id));
  const areNotificationsOn = useAppSelector(selectAreNotificationsOn);
  return (
    <View>
      <SwitchRow
        label="Remind me"
        aria-label={`Remind me: ${liveClass.title}`}
        isOn={isOn}
        onChange={enabled =>
          dispatch(reminderToggled({classId: liveClass.id, enabled}))
        }
      />
      {areNotificationsOn ? (
        <PermissionHint />
      ) : (
        <TextButton
          role="link"
          variant="secondary"
          label={SETTINGS_HINT}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </View>
  );
}
