export function LargeScreenSettings() {
  return null;
}
