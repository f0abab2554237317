export function Safety() {
  return null;
}
