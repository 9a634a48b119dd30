export function SessionLocation() {
  return null;
}
