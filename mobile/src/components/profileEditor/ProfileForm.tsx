import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { useAppNavigation, useOpenServer } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { findReroutedProfiles } from '../../services/profiles/findReroutedProfiles';
import {
  createProfileFormInput,
  findJumpHostError,
  profileFormSchema,
  type ProfileFormOutput,
} from '../../services/profiles/profileForm';
import { findProfilesWithInvalidatedPassword } from '../../services/profiles/savedPasswords';
import { upsertById } from '../../services/storage/records';
import { DEFAULT_PROFILE_FIELDS, type ServerProfile } from '../../types/profile';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '../ui/Screen';
import { AddressFields, splitHostInput } from './AddressFields';
import { JumpHostField } from './JumpHostField';
import { PinnedServiceFields } from './PinnedServiceFields';
import { SignInFields } from './SignInFields';
import { PersistentShellField, StartupFields } from './StartupFields';

/** Edits `profile`, or adds a server when it is undefined. */
export function ProfileForm({ profile }: { profile: ServerProfile | undefined }) {
  const navigation = useAppNavigation();
  const openServer = useOpenServer();
  const { profiles, sessions, passwords, prompts, notices } = useRuntime();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: createProfileFormInput(profile ?? DEFAULT_PROFILE_FIELDS),
    mode: 'onTouched',
  });
  const openAlerts = (profileId: string) => navigation.navigate('Alerts', { profileId });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function confirmPasswordLoss(editedProfile: ServerProfile, isOwnPasswordReplaced: boolean) {
    const names = (
      await findProfilesWithInvalidatedPassword(passwords, editedProfile, profiles.store.getState())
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

  /** A session's panes and transfers must not resume on a different host, port, user or route. */
  function findProfilesToDisconnect(editedProfile: ServerProfile): ServerProfile[] {
    const savedProfiles = profiles.store.getState();
    return findReroutedProfiles(savedProfiles, upsertById(savedProfiles, editedProfile)).filter(
      ({ id }) => sessions.getServices(id)?.session.store.getState().hasConnected,
    );
  }

  async function confirmDisconnect(connectedProfiles: ServerProfile[]) {
    if (connectedProfiles.length === 0) return true;
    return prompts.requestConfirmation({
      title: `Disconnect from ${connectedProfiles.map(({ name }) => name).join(', ')}?`,
      message:
        'The new address needs a new session. Transfers and ordinary shells end. Persistent shells and tmux sessions keep running.',
      confirmLabel: 'Save and disconnect',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  async function saveProfile(
    { password, isPasswordRemoved, ...fields }: ProfileFormOutput,
    openNextScreen?: (profileId: string) => void,
  ) {
    const jumpHostError = findJumpHostError(
      profile?.id,
      fields.jumpHostId,
      profiles.store.getState(),
    );
    if (jumpHostError) return notices.showNotice({ text: jumpHostError, tone: 'error' });
    const isPasswordReplaced = password !== '' || isPasswordRemoved;
    if (profile && !(await confirmPasswordLoss({ ...profile, ...fields }, isPasswordReplaced)))
      return;
    const disconnectedProfiles = profile ? findProfilesToDisconnect({ ...profile, ...fields }) : [];
    if (!(await confirmDisconnect(disconnectedProfiles))) return;
    const savedProfile = await profiles.saveProfile(fields, {
      profileId: profile?.id,
      password: isPasswordRemoved && password === '' ? null : password,
    });
    leaveScreen();
    for (const { id } of disconnectedProfiles) sessions.closeSession(id);
    openNextScreen?.(savedProfile.id);
  }

  function submitForm(openNextScreen?: (profileId: string) => void) {
    // Save does not blur the host field on a phone.
    splitHostInput(form);
    form
      .handleSubmit((values) => saveProfile(values, openNextScreen))()
      .catch(notices.showError);
  }

  return (
    <Screen>
      <ScreenHeader title={profile ? 'Edit server' : 'Add server'}>
        <Button
          label="Save"
          variant="plain"
          isBusy={form.formState.isSubmitting}
          onPress={() => submitForm()}
        />
      </ScreenHeader>
      <FormProvider {...form}>
        <ScreenScrollView>
          <AddressFields />
          <SignInFields profile={profile} />
          <JumpHostField profileId={profile?.id} />
          <StartupFields />
          <PersistentShellField />
          <PinnedServiceFields />
          <ListSection title="Monitoring">
            <ListRow
              icon="bell"
              title="Alert thresholds"
              subtitle={profile ? undefined : 'Saves this server first'}
              onPress={() => (profile ? openAlerts(profile.id) : submitForm(openAlerts))}
            />
          </ListSection>
        </ScreenScrollView>
      </FormProvider>
      {!profile && (
        <ActionBar>
          <Button
            label="Save and connect"
            isDisabled={form.formState.isSubmitting}
            onPress={() => submitForm(openServer)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
