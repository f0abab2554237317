export function Grounding() {
  return null;
}
