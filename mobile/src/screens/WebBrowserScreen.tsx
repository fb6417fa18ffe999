export function WebBrowserScreen() {
  return null;
}
