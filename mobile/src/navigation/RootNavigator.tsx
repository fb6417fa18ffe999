import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AlertsScreen } from '../screens/AlertsScreen';
import { AppSettingsScreen } from '../screens/AppSettingsScreen';
import { DiagnosticLogScreen } from '../screens/DiagnosticLogScreen';
import { DiskUsageScreen } from '../screens/DiskUsageScreen';
import { FileViewerScreen } from '../screens/FileViewerScreen';
import { FreeGpusScreen } from '../screens/FreeGpusScreen';
import { JobScreen } from '../screens/JobScreen';
import { JobsScreen } from '../screens/JobsScreen';
import { KeyDetailsScreen } from '../screens/KeyDetailsScreen';
import { KeysScreen } from '../screens/KeysScreen';
import { LogViewerScreen } from '../screens/LogViewerScreen';
import { ProfileEditorScreen } from '../screens/ProfileEditorScreen';
import { SessionsScreen } from '../screens/SessionsScreen';
import { SnippetsScreen } from '../screens/SnippetsScreen';
import { SshConfigImportScreen } from '../screens/SshConfigImportScreen';
import { TrustedHostsScreen } from '../screens/TrustedHostsScreen';
import { WebBrowserScreen } from '../screens/WebBrowserScreen';
import { SyncSettingsScreen } from '../screens/SyncSettingsScreen';
import { AboutScreen } from '../screens/AboutScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { WorkspaceGuideScreen } from '../screens/WorkspaceGuideScreen';
import type { RootStackParams } from '../types/navigation';
import { RouteLayout } from './RouteLayout';
import { ServerRoute } from './ServerRoute';

/**
 * For routes with horizontal drags of their own: iOS 26 goes back on a swipe from anywhere.
 * `fullScreenGestureEnabled: false` would disable the edge swipe too.
 */
const EDGE_SWIPE_OPTIONS = { gestureResponseDistance: { end: 24 } };

const Stack = createNativeStackNavigator<RootStackParams>();

/** No route is a native modal: one would cover the portal that holds dialogs and the app lock. */
export function RootNavigator() {
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Sessions" component={SessionsScreen} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="Server" component={ServerRoute} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="FileViewer" component={FileViewerScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="LogViewer" component={LogViewerScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="DiskUsage" component={DiskUsageScreen} />
      <Stack.Screen name="FreeGpus" component={FreeGpusScreen} />
      <Stack.Screen name="Jobs" component={JobsScreen} />
      <Stack.Screen name="Job" component={JobScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="Snippets" component={SnippetsScreen} />
      <Stack.Screen name="Keys" component={KeysScreen} />
      <Stack.Screen name="KeyDetails" component={KeyDetailsScreen} />
      <Stack.Screen name="SshConfigImport" component={SshConfigImportScreen} />
      <Stack.Screen name="TrustedHosts" component={TrustedHostsScreen} />
      <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
      <Stack.Screen name="WebBrowser" component={WebBrowserScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="SyncSettings" component={SyncSettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="DiagnosticLog" component={DiagnosticLogScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="WorkspaceGuide" component={WorkspaceGuideScreen} />
    </Stack.Navigator>
  );
}
