import {type ReactNode, useState} from 'react';
import {NarrowScreen} from '../../components/NarrowScreen';
import {Skeleton} from '../../components/QueryResult';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {InstructorGuard} from './InstructorGuard';
import {SignInForm} from './SignInForm';

/** When credentials expire, `children` stay mounted but hidden, so that an open form survives. */
export function SignInGuard({children}: {children: ReactNode}) {
  const user = useCurrentUser();
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) {
    setLastUser(user);
  }

  return (
    <>
      {!user && (
        <NarrowScreen
          title="Admin"
          description={
            lastUser
              ? 'Sign in again to carry on where you were.'
              : 'For instructors: sessions, the Journey and live classes.'
          }>
          {user === null ? <SignInForm /> : <Skeleton />}
        </NarrowScreen>
      )}
      {lastUser && (
        <div key={lastUser.uid} hidden={!user}>
          <InstructorGuard user={lastUser}>{children}</InstructorGuard>
        </div>
      )}
    </>
  );
}
