export function ContinueTile() {
  return null;
}
