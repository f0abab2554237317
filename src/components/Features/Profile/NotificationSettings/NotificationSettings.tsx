import {useServices} from '../../../../context/ServicesContext';
import {useAsyncAction} from '../../../../hooks/General/useAsyncAction';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectAreNotificationsOn} from '../../../../redux/selectors/account';
import {selectNotificationPermission} from '../../../../redux/selectors/runtime';
import {updateProfile} from '../../../../redux/thunks/profile';
import {runInBackground} from '../../../../services/logging';
import {TextButton} from '../../../UI/TextButton';
import {SaveFailedNotice} from '../../Connection/SaveFailedNotice';
import {PermissionHint} from '../../Live/PermissionHint';
import {NotificationSwitch} from '../NotificationSwitch';
import {SettingsCard} from '../SettingsCard';

export function NotificationSettings() {
  const dispatch = useAppDispatch();
  const {notifications} = useServices();
  const isOn = useAppSelector(selectAreNotificationsOn);
  const permission = useAppSelector(selectNotificationPermission);

  const saveAction = useAsyncAction(
    'Saving notificationsOn',
    (notificationsOn: boolean) => dispatch(updateProfile({notificationsOn})),
  );

  return (
    <SettingsCard title="Notifications">
      <NotificationSwitch
        isOn={isOn}
        disabled={saveAction.isRunning}
        onChange={saveAction.run}
      />
      {isOn && <PermissionHint />}
      {isOn && permission?.isGranted && !permission.areAlarmsExact && (
        <TextButton
          role="link"
          variant="secondary"
          label="Reminders may be late. Allow alarms in settings"
          onPress={() =>
            runInBackground(
              'Opening alarm settings',
              notifications.openAlarmSettings(),
            )
          }
        />
      )}
      {saveAction.hasFailed && <SaveFailedNotice />}
    </SettingsCard>
  );
}
