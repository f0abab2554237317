import {useAsyncAction} from '../../../../hooks/General/useAsyncAction';
import {useAppDispatch} from '../../../../redux/hooks';
import {signOut} from '../../../../redux/thunks/account';
import {ConfirmSheet} from '../../../Modals/ConfirmSheet';

interface SignOutSheetProps {
  description: string;
  isOpen: boolean;
  onClose(): void;
}

export function SignOutSheet(sheetProps: SignOutSheetProps) {
  const dispatch = useAppDispatch();
  const signOutAction = useAsyncAction('Signing out', () =>
    dispatch(signOut()),
  );
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Sign out?"
      confirmLabel="Yes, sign out"
      cancelLabel="Stay signed in"
      isBusy={signOutAction.isRunning}
      onConfirm={signOutAction.run}
    />
  );
}
