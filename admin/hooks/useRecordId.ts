import {useState} from 'react';

/** The stored record's id, or a new one that stays the same when a failed save is repeated. */
export function useRecordId(stored: {id: string} | undefined): string {
  const [newId] = useState(() => crypto.randomUUID());
  return stored?.id ?? newId;
}
