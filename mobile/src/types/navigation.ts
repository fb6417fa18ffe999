import type { FileSide } from './files';
import type { LogViewerParams } from './logSource';
import type { WebBrowserParams } from './webBrowser';

export type ServerTool = 'Terminal' | 'Monitor' | 'Files' | 'Web' | 'Ports';

export type RootStackParams = {
  Sessions: undefined;
  ProfileEditor: { profileId?: string; hostInput?: string };
  Server: { profileId: string; screen?: ServerTool };
  Alerts: { profileId: string };
  FileViewer: { profileId: string; side: FileSide; path: string };
  DiskUsage: { profileId: string; path: string };
  LogViewer: LogViewerParams;
  FreeGpus: undefined;
  Jobs: undefined;
  Job: { profileId: string; jobId: string };
  Snippets: undefined;
  Keys: undefined;
  KeyDetails: { keyId: string };
  SshConfigImport: undefined;
  TrustedHosts: undefined;
  AppSettings: undefined;
  WorkspaceGuide: undefined;
  Licences: undefined;
  About: undefined;
  DiagnosticLog: undefined;
  SyncSettings: undefined;
  WebBrowser: WebBrowserParams;
};

/** Props of a tool, which a phone shows as a tab and the Workspace as a panel. */
export interface ServerToolProps {
  profileId: string;
  /** False while the tool is mounted but hidden. */
  isVisible: boolean;
}
