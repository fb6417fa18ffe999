import { useState } from 'react';
import { View } from 'react-native';

import { useOpenServer } from '../../hooks/useAppNavigation';
import { useProfileStore } from '../../hooks/useStores';
import { filterProfiles } from '../../services/profiles/filterProfiles';
import { formatLogin } from '../../services/profiles/formatAddress';
import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { StatusPill } from '../sessions/StatusPill';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { TextField } from '../ui/TextField';

const MAX_MATCH_COUNT = 6;

/** Type part of a name, and Enter opens the first match. */
export function ServerSwitcherSheet({ onDismiss }: { onDismiss(): void }) {
  const styles = useStyles();
  const openServer = useOpenServer();
  const [query, setQuery] = useState('');
  const matches = filterProfiles(useProfileStore(), query).slice(0, MAX_MATCH_COUNT);

  function chooseServer(profileId: string) {
    onDismiss();
    openServer(profileId);
  }

  return (
    <BottomSheet title="Connect to a server" onDismiss={onDismiss}>
      <TextField
        label="Server name"
        value={query}
        autoFocus
        returnKeyType="go"
        onChangeText={setQuery}
        onSubmitEditing={() => matches[0] && chooseServer(matches[0].id)}
      />
      <Column gap="xs">
        {matches.map((profile, index) => (
          <View key={profile.id} style={index === 0 && styles.firstMatch}>
            <ListRow
              title={profile.name}
              subtitle={formatLogin(profile)}
              isSubtitleMonospace
              accessory={<StatusPill profileId={profile.id} />}
              onPress={() => chooseServer(profile.id)}
            />
          </View>
        ))}
        {matches.length === 0 && <AppText tone="muted">No saved server matches.</AppText>}
      </Column>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  firstMatch: { borderRadius: radius.card, backgroundColor: colors.raised },
}));
