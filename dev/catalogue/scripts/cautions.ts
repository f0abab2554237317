export const MOVEMENT_CAUTION =
  'Stop if pain turns sharp or starts to spread, or if you feel numbness or tingling.';
export const NECK_CAUTION =
  'Stop if you feel dizzy, or if pain or tingling travels down an arm.';
export const LISTENING_CAUTION =
  'Not for listening while you drive. You can open your eyes, move or stop at any time.';
