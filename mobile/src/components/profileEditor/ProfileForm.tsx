import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import {
  createProfileFormInput,
  findJumpHostError,
  profileFormSchema,
  type ProfileFormOutput,
} from '../../services/profiles/profileForm';
import { findProfilesLosingPassword } from '../../services/profiles/savedPasswords';
import { DEFAULT_PROFILE_FIELDS, type ServerProfile } from '../../types/profile';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '../ui/Screen';
import { AddressFields, splitHostInput } from './AddressFields';
import { JumpHostField } from './JumpHostField';
import { PinnedServiceFields } from './PinnedServiceFields';
import { SignInFields } from './SignInFields';
import { StartupFields } from './StartupFields';

/** Edits `profile`, or adds a server when it is undefined. */
export function ProfileForm({ profile }: { profile: ServerProfile | undefined }) {
  const navigation = useAppNavigation();
  const { profiles, passwords, prompts, notices } = useRuntime();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: createProfileFormInput(profile ?? DEFAULT_PROFILE_FIELDS),
    mode: 'onTouched',
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function confirmPasswordLoss(editedProfile: ServerProfile, isOwnPasswordReplaced: boolean) {
    const names = (
      await findProfilesLosingPassword(passwords, editedProfile, profiles.record.getValue())
    )
      .filter(({ id }) => !(isOwnPasswordReplaced && id === editedProfile.id))
      .map(({ name }) => name);
    if (names.length === 0) return true;
    return prompts.requestConfirmation({
      title: 'Saved password will not be used',
      message: `A password is sent only to the address, username and jump hosts it was saved for. You will be asked for it again on ${names.join(', ')}.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  async function saveProfile({ password, isPasswordRemoved, ...fields }: ProfileFormOutput) {
    const jumpHostError = findJumpHostError(
      profile?.id,
      fields.jumpHostId,
      profiles.record.getValue(),
    );
    if (jumpHostError) return notices.showNotice({ text: jumpHostError, tone: 'error' });
    const isPasswordReplaced = password !== '' || isPasswordRemoved;
    if (profile && !(await confirmPasswordLoss({ ...profile, ...fields }, isPasswordReplaced)))
      return;
    if (profile && isPasswordRemoved) await passwords.deletePassword(profile.id);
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
          <JumpHostField profileId={profile?.id} />
          <StartupFields />
          <PinnedServiceFields />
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
