export function SyncSettingsScreen() {
  return null;
}
