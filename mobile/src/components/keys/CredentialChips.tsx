import { useIsKeyMissing, useIsPasswordMissing } from '../../hooks/useCredentialStatus';
import { useSessionState } from '../../hooks/useSession';
import { useKeyStore } from '../../hooks/useStores';
import type { ServerProfile } from '../../types/profile';
import { Chip } from '../ui/Chip';

interface CredentialChipProps {
  profile: ServerProfile;
  /** False shows a chip only for a credential that is missing. */
  showsSavedCredential: boolean;
}

function KeyChip({ profile, showsSavedCredential }: CredentialChipProps) {
  const key = useKeyStore().find(({ id }) => id === profile.keyId);
  if (useIsKeyMissing(profile.keyId) || !key)
    return <Chip icon="key" tone="warning" label="Key needed" />;
  return showsSavedCredential && <Chip icon="key" label={key.name} />;
}

function PasswordChip({ profile, showsSavedCredential }: CredentialChipProps) {
  if (useIsPasswordMissing(profile)) return <Chip icon="type" label="No saved password" />;
  return showsSavedCredential && <Chip icon="type" label="Saved password" />;
}

export function CredentialChips({ profile }: { profile: ServerProfile }) {
  const hasConnected = useSessionState(profile.id, (state) => state.hasConnected);
  const CredentialChip = profile.authType === 'key' ? KeyChip : PasswordChip;
  return (
    <>
      {profile.requireBiometric && <Chip icon="lock" label="Protected" />}
      <CredentialChip key={profile.id} profile={profile} showsSavedCredential={!hasConnected} />
    </>
  );
}
