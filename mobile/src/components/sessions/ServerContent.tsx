import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useSessionState } from '../../hooks/useSession';
import { space } from '../../theme/tokens';
import type { ServerProfile } from '../../types/profile';
import { ChannelWaitBanner } from './ChannelWaitBanner';
import { ConnectionActions, hasKeyRemedy } from './ConnectionActions';
import { ConnectionBanner } from './ConnectionBanner';
import { ConnectionProgress } from './ConnectionProgress';

/** The remedies of a first connection, for a key that has stopped working since. */
function KeyRemedies({ profile }: { profile: ServerProfile }) {
  const error = useSessionState(profile.id, (state) => state.error);
  if (!hasKeyRemedy(error)) return null;
  return (
    <ScrollView style={styles.remedies} contentContainerStyle={styles.remedyList}>
      <ConnectionActions profile={profile} error={error} />
    </ScrollView>
  );
}

/** Shows the progress of the first connection, and `children` from then on. */
export function ServerContent({
  profile,
  children,
}: {
  profile: ServerProfile;
  children: ReactNode;
}) {
  const hasConnected = useSessionState(profile.id, (state) => state.hasConnected);
  if (!hasConnected) return <ConnectionProgress profile={profile} />;
  return (
    <>
      <ConnectionBanner profileId={profile.id} />
      <KeyRemedies profile={profile} />
      <ChannelWaitBanner profileId={profile.id} />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  remedies: { flexGrow: 0, maxHeight: '50%' },
  remedyList: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.lg,
  },
});
