export const DELETION_CONFIRMATION = 'DELETE';

/** The longest that the server works on one deletion. */
export const DELETION_TIMEOUT_SECONDS = 300;

/** Ignores case and the space that a keyboard's word completion appends. */
export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === DELETION_CONFIRMATION;
}
