export function TrustedHostsScreen() {
  return null;
}
