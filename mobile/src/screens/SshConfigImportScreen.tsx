export function SshConfigImportScreen() {
  return null;
}
