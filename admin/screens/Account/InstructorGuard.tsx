import {useQuery} from '@tanstack/react-query';
import type {User} from 'firebase/auth';
import type {ReactNode} from 'react';
import {NarrowScreen} from '../../components/NarrowScreen';
import {QueryPlaceholder} from '../../components/QueryResult';
import {useConnection} from '../../hooks/useConnection';
import {signOutAndReload} from './SignOut';

/** Explains a missing role before any form is filled in. The server checks every request too. */
export function InstructorGuard({
  user,
  children,
}: {
  user: User;
  children: ReactNode;
}) {
  const {auth, sendRequest} = useConnection();
  const accessQuery = useQuery({
    queryKey: ['access', user.uid],
    queryFn: () => sendRequest({url: '/access'}).then(() => true),
    staleTime: 'static',
  });
  if (accessQuery.data) {
    return children;
  }

  return (
    <NarrowScreen title="Admin" description={`Signed in as ${user.email}`}>
      <QueryPlaceholder query={accessQuery} subject="the admin" />
      <button
        type="button"
        className="text-button"
        onClick={() => signOutAndReload(auth)}>
        Sign out
      </button>
    </NarrowScreen>
  );
}
