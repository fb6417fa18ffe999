export function KeyDetailsScreen() {
  return null;
}
