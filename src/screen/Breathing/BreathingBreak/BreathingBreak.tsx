export function BreathingBreak() {
  return null;
}
