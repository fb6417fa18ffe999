import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useAppNavigation, useOpenServer } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePastedCommand } from '../../hooks/usePastedCommand';
import { useRuntime } from '../../hooks/useRuntime';
import { createAgentGrant, getGrantedKeyIds } from '../../services/agent/agentGrant';
import { getChangedFields } from '../../services/getChangedFields';
import { findReroutedProfiles } from '../../services/profiles/findReroutedProfiles';
import {
  createProfileFormInput,
  findJumpHostError,
  profileFormSchema,
  type ProfileFormOutput,
} from '../../services/profiles/profileForm';
import { findProfilesWithInvalidatedPassword } from '../../services/profiles/savedPasswords';
import type { SshCommand } from '../../services/sshConfig/parseSshCommand';
import { upsertById } from '../../services/storage/records';
import { isSameValue } from '../../services/sync/mergeFields';
import {
  DEFAULT_PROFILE_FIELDS,
  type ProfileFields,
  type ServerProfile,
} from '../../types/profile';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '../ui/Screen';
import { AddressFields } from './AddressFields';
import { AgentForwardingField } from './AgentForwardingField';
import { JumpHostField } from './JumpHostField';
import { PastedCommandSection } from './PastedCommandSection';
import { PinnedServiceFields } from './PinnedServiceFields';
import { SignInFields } from './SignInFields';
import { PersistentShellField, StartupFields } from './StartupFields';

interface ProfileFormProps {
  profile: ServerProfile | undefined;
  /** An address or an `ssh` command to start with, as if it were pasted into the host field. */
  hostInput?: string;
}

/** Edits `profile`, or adds a server when it is undefined or gets deleted meanwhile. */
export function ProfileForm({ profile, hostInput }: ProfileFormProps) {
  const [initialProfile] = useState(profile);
  const isDeleted = initialProfile !== undefined && profile === undefined;
  const navigation = useAppNavigation();
  const openServer = useOpenServer();
  const { profiles, sessions, passwords, prompts, notices } = useRuntime();
  const [initialAgentKeyIds] = useState(() =>
    getGrantedKeyIds(profile, (profile && profiles.findChain(profile.id)) ?? []),
  );
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: createProfileFormInput(
      initialProfile ?? DEFAULT_PROFILE_FIELDS,
      initialAgentKeyIds,
    ),
    mode: 'onTouched',
  });
  const openAlerts = (profileId: string) => navigation.navigate('Alerts', { profileId });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const pasted = usePastedCommand(form);
  const isAgentRequested = pasted.command?.host.forwardsAgent;
  const pasteHostInput = useEffectEvent((text: string) => {
    form.setValue('host', text, { shouldDirty: true });
    pasted.splitHostInput();
  });
  useEffect(() => {
    if (hostInput !== undefined) pasteHostInput(hostInput);
  }, [hostInput]);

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

  /** Resolves with the profile's id, or null if the user keeps editing. */
  async function saveChanges(
    editedProfile: ServerProfile,
    changes: Partial<ProfileFields>,
    password: string | null,
  ): Promise<string | null> {
    if (!(await confirmPasswordLoss(editedProfile, password !== ''))) return null;
    const disconnectedProfiles = findProfilesToDisconnect(editedProfile);
    if (!(await confirmDisconnect(disconnectedProfiles))) return null;
    await profiles.editProfile(editedProfile.id, changes, password);
    for (const { id } of disconnectedProfiles) sessions.closeSession(id);
    return editedProfile.id;
  }

  async function saveProfile(
    { password, isPasswordRemoved, agentKeyIds, ...formFields }: ProfileFormOutput,
    command: SshCommand | null,
    openNextScreen?: (profileId: string) => void,
  ) {
    if (command?.host.failure)
      return notices.showNotice({ text: command.host.failure, tone: 'error' });
    const fields = command ? await pasted.completeFields(formFields, command) : formFields;
    // Another device may have changed the fields that were not edited here.
    const changes: Partial<ProfileFields> = initialProfile
      ? getChangedFields<ProfileFields>(initialProfile, fields)
      : fields;
    const editedProfile = profile && { ...profile, ...changes };
    const { jumpHostId } = editedProfile ?? fields;
    const jumpHostError = findJumpHostError(profile?.id, jumpHostId, profiles.store.getState());
    if (jumpHostError) return notices.showNotice({ text: jumpHostError, tone: 'error' });
    // Only a choice of keys binds the grant, to the address in this form. A new address alone ends it.
    if (agentKeyIds.length === 0) {
      changes.agentGrant = undefined;
    } else if (!isSameValue(agentKeyIds, initialAgentKeyIds)) {
      changes.agentGrant = createAgentGrant(agentKeyIds, fields, profiles.store.getState());
    }

    const profileId = editedProfile
      ? await saveChanges(
          editedProfile,
          changes,
          isPasswordRemoved && password === '' ? null : password,
        )
      : (await profiles.saveProfile({ ...fields, ...changes }, { password })).id;
    if (profileId === null) return;
    if (command) await pasted.addForwards(profileId, command).catch(notices.showError);
    leaveScreen();
    openNextScreen?.(profileId);
  }

  function submitForm(openNextScreen?: (profileId: string) => void) {
    // Save does not blur the host field on a phone.
    const command = pasted.splitHostInput();
    form
      .handleSubmit((values) => saveProfile(values, command, openNextScreen))()
      .catch(notices.showError);
  }

  return (
    <Screen>
      <ScreenHeader title={initialProfile ? 'Edit server' : 'Add server'}>
        <Button
          label={isDeleted ? 'Save as new' : 'Save'}
          variant="plain"
          isBusy={form.formState.isSubmitting}
          onPress={() => submitForm()}
        />
      </ScreenHeader>
      <FormProvider {...form}>
        <ScreenScrollView>
          {isDeleted && (
            <Callout
              tone="warning"
              title={`${initialProfile.name} was deleted on another device`}
              message="You can save these settings as a new server. Its password, snippets and forwards are gone."
            />
          )}
          <AddressFields onHostBlur={pasted.splitHostInput} />
          <PastedCommandSection pasted={pasted} />
          {isAgentRequested && <AgentForwardingField />}
          <SignInFields profile={profile} />
          {!isAgentRequested && <AgentForwardingField />}
          {!pasted.command?.host.jumpHost && <JumpHostField profileId={profile?.id} />}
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
      {!initialProfile && (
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
