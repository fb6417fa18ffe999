import { useIsKeyMissing, useIsPasswordMissing } from '../../hooks/useCredentialStatus';
import { useKeyStore } from '../../hooks/useStores';
import type { ServerProfile } from '../../types/profile';
import { Chip } from '../ui/Chip';

function KeyChip({ profile }: { profile: ServerProfile }) {
  const hasKey = useKeyStore().some(({ id }) => id === profile.keyId);
  const isMissing = useIsKeyMissing(profile.keyId) || !hasKey;
  return isMissing && <Chip icon="key" tone="warning" label="Key needed" />;
}

function PasswordChip({ profile }: { profile: ServerProfile }) {
  return useIsPasswordMissing(profile) && <Chip icon="type" label="No saved password" />;
}

/** Shows a credential only when it is missing. */
export function CredentialChips({ profile }: { profile: ServerProfile }) {
  const CredentialChip = profile.authType === 'key' ? KeyChip : PasswordChip;
  return (
    <>
      {profile.requireBiometric && <Chip icon="lock" label="Protected" />}
      <CredentialChip key={profile.id} profile={profile} />
    </>
  );
}
