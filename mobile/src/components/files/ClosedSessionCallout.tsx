import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useProfile } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Shown above the editor after its session was closed elsewhere. */
export function ClosedSessionCallout({ profileId }: { profileId: string }) {
  const { sessions } = useRuntime();
  const hasProfile = useProfile(profileId) !== undefined;
  return (
    <View style={styles.container}>
      {hasProfile ? (
        <Callout tone="warning" message="The server was disconnected. Reconnect to save your text.">
          <Button
            label="Reconnect"
            variant="secondary"
            onPress={() => sessions.openSession(profileId).connect()}
          />
        </Callout>
      ) : (
        <Callout
          tone="warning"
          message="This server was deleted. Copy your text before you leave."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: space.sm },
});
