import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FormProvider, useForm } from 'react-hook-form';

import { AddressFields, splitHostInput } from '../components/profileEditor/AddressFields';
import { SignInFields } from '../components/profileEditor/SignInFields';
import { StartupFields } from '../components/profileEditor/StartupFields';
import { Button } from '../components/ui/Button';
import { ListRow } from '../components/ui/ListRow';
import { ListSection } from '../components/ui/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '../components/ui/Screen';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useProfile } from '../hooks/useRecord';
import { useRuntime } from '../hooks/useRuntime';
import {
  createProfileFormInput,
  profileFormSchema,
  type ProfileFormOutput,
} from '../services/profiles/profileForm';
import type { RootStackParams } from '../types/navigation';
import { DEFAULT_PROFILE_FIELDS } from '../types/profile';

export function ProfileEditorScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, 'ProfileEditor'>) {
  const { profiles, notices } = useRuntime();
  const profile = useProfile(route.params.profileId);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: createProfileFormInput(profile ?? DEFAULT_PROFILE_FIELDS),
    mode: 'onTouched',
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function saveProfile({ password, ...fields }: ProfileFormOutput) {
    await profiles.saveProfile(fields, { profileId: profile?.id, password });
    leaveScreen();
  }

  function submitForm() {
    // Save does not blur the host field on a phone.
    splitHostInput(form);
    form.handleSubmit(saveProfile)().catch(notices.showError);
  }

  return (
    <Screen>
      <ScreenHeader title={profile ? 'Edit server' : 'Add server'}>
        <Button
          label="Save"
          variant="plain"
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </ScreenHeader>
      <FormProvider {...form}>
        <ScreenScrollView>
          <AddressFields />
          <SignInFields profile={profile} />
          <StartupFields />
          {profile && (
            <ListSection title="Monitoring">
              <ListRow
                icon="bell"
                title="Alert thresholds"
                onPress={() => navigation.navigate('Alerts', { profileId: profile.id })}
              />
            </ListSection>
          )}
        </ScreenScrollView>
      </FormProvider>
    </Screen>
  );
}
