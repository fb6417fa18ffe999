export function SnippetsScreen() {
  return null;
}
