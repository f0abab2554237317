import {useState} from 'react';
import {OfflineNotice} from '../../../components/Features/Connection/OfflineNotice';
import {FormScreen} from '../../../components/layout/FormScreen';
import {AppText} from '../../../components/UI/AppText';
import {Button} from '../../../components/UI/Button';
import {Notice} from '../../../components/UI/Notice';
import {TextField} from '../../../components/UI/TextField';
import {
  DELETION_CONFIRMATION,
  isDeletionConfirmed,
} from '../../../domain/accountDeletion';
import {useAsyncAction} from '../../../hooks/General/useAsyncAction';
import {useAppDispatch} from '../../../redux/hooks';
import {deleteAccount} from '../../../redux/thunks/account';

export function DeleteAccount() {
  const dispatch = useAppDispatch();
  const [typedText, setTypedText] = useState('');
  const deleteAction = useAsyncAction('Deleting the account', () =>
    dispatch(deleteAccount()),
  );

  return (
    <FormScreen title="Delete account">
      <OfflineNotice description="Connect to delete your account." />
      <AppText variant="title">This can't be undone</AppText>
      <AppText color="textSecondary">
        Your account, answers, practice history and reminders will be
        permanently removed, along with the downloads on this phone.
      </AppText>
      <TextField
        label={`Type ${DELETION_CONFIRMATION} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
      />
      {deleteAction.hasFailed && (
        <Notice
          title="Couldn't finish deleting"
          description="Check your connection and try again."
        />
      )}
      <Button
        label="Delete my account"
        disabled={!isDeletionConfirmed(typedText)}
        isBusy={deleteAction.isRunning}
        onPress={() => deleteAction.run()}
      />
    </FormScreen>
  );
}
