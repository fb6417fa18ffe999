export function WorkspaceGuideScreen() {
  return null;
}
