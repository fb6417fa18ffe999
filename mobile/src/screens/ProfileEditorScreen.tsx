import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent, useState, type ComponentProps } from 'react';

import { ProfileForm } from '../components/profileEditor/ProfileForm';
import { Button } from '../components/ui/Button';
import { Screen, ScreenHeader } from '../components/ui/Screen';
import { StateView } from '../components/ui/StateView';
import { useBiometricLabel } from '../hooks/useBiometricLabel';
import { useProfileAuthorization } from '../hooks/useProfileAuthorization';
import { useProfile } from '../hooks/useStores';
import type { RootStackParams } from '../types/navigation';
import type { ServerProfile } from '../types/profile';

function ProtectedProfilePrompt({
  profile,
  onAuthorized,
}: {
  profile: ServerProfile;
  onAuthorized(): void;
}) {
  const authorizeProfile = useProfileAuthorization();
  const biometricLabel = useBiometricLabel();

  async function requestAuthorization() {
    if (await authorizeProfile(profile)) onAuthorized();
  }
  const handleMount = useEffectEvent(requestAuthorization);
  useEffect(() => void handleMount(), []);

  return (
    <Screen>
      <ScreenHeader title="Edit server" />
      <StateView
        icon="lock"
        title={`${profile.name} is protected`}
        message="Confirm that it is you to see or change its settings."
      >
        <Button
          label={`Unlock with ${biometricLabel}`}
          icon="unlock"
          onPress={requestAuthorization}
        />
      </StateView>
    </Screen>
  );
}

function DeletedProfileView() {
  return (
    <Screen>
      <ScreenHeader title="Edit server" />
      <StateView icon="trash-2" tone="muted" title="This server was deleted on another device" />
    </Screen>
  );
}

function ProfileEditor({ profile, hostInput }: ComponentProps<typeof ProfileForm>) {
  const [isAuthorized, setIsAuthorized] = useState(!profile?.requireBiometric);
  if (profile && !isAuthorized) {
    return <ProtectedProfilePrompt profile={profile} onAuthorized={() => setIsAuthorized(true)} />;
  }
  if (!isAuthorized) return <DeletedProfileView />;
  return <ProfileForm profile={profile} hostInput={hostInput} />;
}

export function ProfileEditorScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'ProfileEditor'>) {
  const { profileId, hostInput } = route.params;
  // The key keeps one profile's authorisation from carrying over when the route's params change.
  return <ProfileEditor key={profileId} profile={useProfile(profileId)} hostInput={hostInput} />;
}
