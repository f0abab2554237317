import {onAuthStateChanged, type User} from 'firebase/auth';
import {useEffect, useState} from 'react';
import {useConnection} from './useConnection';

/** Null when signed out, and undefined until Firebase has restored its state. */
export function useCurrentUser(): User | null | undefined {
  const {auth} = useConnection();
  const [user, setUser] = useState<User | null>();
  useEffect(() => onAuthStateChanged(auth, setUser), [auth]);
  return user;
}
