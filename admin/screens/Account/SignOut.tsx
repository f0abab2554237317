import {type Auth, signOut} from 'firebase/auth';
import {useEffect} from 'react';
import {Skeleton} from '../../components/QueryResult';
import {useConnection} from '../../hooks/useConnection';

/** The reload discards everything that the page holds in memory. */
export async function signOutAndReload(auth: Auth): Promise<void> {
  await signOut(auth);
  window.location.replace(window.location.pathname);
}

/** Signing out is a route, so that a form with unsaved changes asks first. */
export function SignOut() {
  const {auth} = useConnection();
  useEffect(() => {
    signOutAndReload(auth);
  }, [auth]);
  return <Skeleton />;
}
