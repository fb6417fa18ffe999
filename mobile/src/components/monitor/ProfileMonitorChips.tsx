export function ProfileMonitorChips(_props: { profileId: string }) {
  return null;
}
