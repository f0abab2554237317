export const DELETION_CONFIRMATION = 'DELETE';

/** Ignores case and the space that a keyboard's word completion appends. */
export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === DELETION_CONFIRMATION;
}
