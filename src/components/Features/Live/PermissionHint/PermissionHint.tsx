import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectNotificationPermission} from '../../../../redux/selectors/runtime';
import {openNotificationSettings} from '../../../../redux/thunks/notifications';
import {runInBackground} from '../../../../services/logging';
import {TextButton} from '../../../UI/TextButton';

export const SETTINGS_HINT = 'Turn on notifications in settings';

/** A link to the device's settings. Renders nothing unless the permission is denied. */
export function PermissionHint() {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  if (!permission || permission.isGranted) {
    return null;
  }
  return (
    <TextButton
      role="link"
      variant="secondary"
      label={SETTINGS_HINT}
      onPress={() =>
        runInBackground(
          'Opening notification settings',
          dispatch(openNotificationSettings()),
        )
      }
    />
  );
}
