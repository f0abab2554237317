import {useMutation} from '@tanstack/react-query';
import {type ComponentProps, useState} from 'react';
import {useCurrentUser} from '../hooks/useCurrentUser';
import {type ConfirmationText, ConfirmDialog} from './ConfirmDialog';

interface ConfirmButtonProps extends ComponentProps<'button'> {
  confirmation: ConfirmationText;
  /** If it rejects, the dialog stays open and shows why. */
  onConfirm(): Promise<unknown>;
}

export function ConfirmButton({
  confirmation,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps) {
  // An open modal would block the sign-in form that appears when credentials expire.
  const isSignedIn = useCurrentUser() !== null;
  const [isOpen, setIsOpen] = useState(false);
  const action = useMutation({mutationFn: () => onConfirm()});

  function closeDialog() {
    setIsOpen(false);
    action.reset();
  }

  return (
    <>
      <button type="button" onClick={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && isSignedIn && (
        <ConfirmDialog
          {...confirmation}
          isBusy={action.isPending}
          error={action.error}
          onConfirm={() => action.mutate(undefined, {onSuccess: closeDialog})}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
