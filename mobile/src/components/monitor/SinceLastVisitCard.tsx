export function SinceLastVisitCard(_props: { profileId: string }) {
  return null;
}
