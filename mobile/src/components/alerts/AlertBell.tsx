export function AlertBell(_props: { profileId: string }) {
  return null;
}
