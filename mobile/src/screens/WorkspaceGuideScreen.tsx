import { WorkspaceIllustration } from '../components/settings/WorkspaceIllustration';
import { AppText } from '../components/ui/AppText';
import { ListRow } from '../components/ui/ListRow';
import { ListSection } from '../components/ui/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '../components/ui/Screen';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function WorkspaceGuideScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title="On a big screen" />
      <ScreenScrollView>
        <WorkspaceIllustration />
        <AppText>
          On a tablet, an unfolded phone or any wide window, Tensorside becomes a desktop workspace.
          There is nothing to install or turn on.
        </AppText>
        <ListSection>
          <ListRow
            icon="columns"
            title="Everything side by side"
            subtitle="Servers, terminal, files and monitor. Drag a divider to resize, and use the rail on the right to show or hide a tool."
          />
          <ListRow
            icon="command"
            title="Your keyboard"
            subtitle="Ctrl, Alt and function keys reach the shell. Settings lists the shortcuts."
          />
          <ListRow
            icon="copy"
            title="A window for each server"
            subtitle="Each window has its own terminal. Closing one leaves the others connected."
          />
          <ListRow
            icon="tv"
            title="An external display"
            subtitle="Show the terminal, the monitor or a dashboard on it, and type on this device."
          />
        </ListSection>
        <ListSection>
          <ListRow
            icon="cloud"
            title="Bring your servers along"
            subtitle="Sync copies servers and snippets to your tablet."
            onPress={() => navigation.navigate('SyncSettings')}
          />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}
