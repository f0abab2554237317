export interface KeepAwake {
  /** Keeps the screen on until every returned release function has been called. */
  acquire(): () => void;
}

/** Adds reference counting to the platform's single on-off flag. */
export function createKeepAwake(
  setAwake: (isAwake: boolean) => void,
): KeepAwake {
  let referenceCount = 0;
  return {
    acquire() {
      referenceCount += 1;
      setAwake(true);
      return () => {
        referenceCount -= 1;
        setAwake(referenceCount > 0);
      };
    },
  };
}
