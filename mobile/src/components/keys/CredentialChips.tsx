import { useIsKeyMissing, useIsPasswordMissing } from '../../hooks/useCredentialStatus';
import type { ServerProfile } from '../../types/profile';
import { Chip } from '../ui/Chip';

function MissingKeyChip({ profile }: { profile: ServerProfile }) {
  return useIsKeyMissing(profile.keyId) && <Chip icon="key" tone="warning" label="Key needed" />;
}

function MissingPasswordChip({ profile }: { profile: ServerProfile }) {
  return useIsPasswordMissing(profile) && <Chip icon="type" label="No saved password" />;
}

export function CredentialChips({ profile }: { profile: ServerProfile }) {
  const MissingCredentialChip = profile.authType === 'key' ? MissingKeyChip : MissingPasswordChip;
  return (
    <>
      {profile.requireBiometric && <Chip icon="lock" label="Protected" />}
      <MissingCredentialChip key={profile.id} profile={profile} />
    </>
  );
}
