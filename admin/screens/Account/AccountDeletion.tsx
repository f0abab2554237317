import {useMutation} from '@tanstack/react-query';
import {signOut} from 'firebase/auth';
import {type SyntheticEvent, useState} from 'react';
import {
  DELETION_CONFIRMATION,
  isDeletionConfirmed,
} from '../../../src/domain/accountDeletion';
import {TextField} from '../../components/Field';
import {NarrowScreen} from '../../components/NarrowScreen';
import {ErrorNotice} from '../../components/Notice';
import {useConnection} from '../../hooks/useConnection';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {SignInForm} from './SignInForm';

const DELETION_TIMEOUT_MS = 120_000;

function ConfirmationForm({
  email,
  onDeleted,
}: {
  email: string | null;
  onDeleted(): void;
}) {
  const {auth, sendRequest} = useConnection();
  const [typedText, setTypedText] = useState('');
  const deletion = useMutation({
    // A callable function takes its argument under `data`.
    mutationFn: () =>
      sendRequest({
        method: 'POST',
        data: {data: {}},
        timeout: DELETION_TIMEOUT_MS,
      }),
    onSuccess: onDeleted,
  });

  function handleSubmit(event: SyntheticEvent) {
    event.preventDefault();
    deletion.mutate();
  }

  return (
    <form className="stack" onSubmit={handleSubmit}>
      <div className="card stack-tight">
        <p className="secondary">Signed in as</p>
        <strong>{email}</strong>
      </div>
      <TextField
        label={`Type ${DELETION_CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        value={typedText}
        onChange={event => setTypedText(event.target.value)}
      />
      <ErrorNotice title="Couldn't finish deleting" error={deletion.error} />
      <button
        type="submit"
        className="button primary"
        disabled={!isDeletionConfirmed(typedText) || deletion.isPending}>
        {deletion.isPending ? 'Deleting…' : 'Delete my account'}
      </button>
      <button
        type="button"
        className="button"
        disabled={deletion.isPending}
        onClick={() => signOut(auth)}>
        Keep it and sign out
      </button>
    </form>
  );
}

export function AccountDeletion() {
  const user = useCurrentUser();
  const [isDeleted, setIsDeleted] = useState(false);

  if (isDeleted) {
    return (
      <NarrowScreen
        title="Your account is deleted"
        description="To clear what is saved on your phone, remove the app. Take good care of yourself."
      />
    );
  }
  return (
    <NarrowScreen
      title="Delete your account"
      description="Your account, answers, practice history and reminders will be permanently removed. This can't be undone.">
      {user ? (
        <ConfirmationForm
          email={user.email}
          onDeleted={() => setIsDeleted(true)}
        />
      ) : (
        <SignInForm />
      )}
    </NarrowScreen>
  );
}
