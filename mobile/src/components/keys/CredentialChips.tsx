import type { ServerProfile } from '../../types/profile';

export function CredentialChips(_props: { profile: ServerProfile }) {
  return null;
}
