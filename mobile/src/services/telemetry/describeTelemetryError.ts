import { getErrorCode } from '../../types/errors';
import { describeError } from '../describeError';
import { ToolError } from './engine/probe';

export interface TelemetryErrorDescription {
  title: string;
  message: string;
  /** What the tool on the server printed. */
  detail: string | null;
}

const ERROR_TEXTS: Record<string, [title: string, message: string]> = {
  toolNotFound: ['Tool not found on server', 'Install it on the server to see these readings.'],
  toolFailed: ['The tool reported an error', 'Run it in the terminal to find out more.'],
  malformedOutput: ['Unreadable answer', 'The tool printed something that the app cannot read.'],
  outputLimit: ['Too much output', 'The tool printed more than the app reads, so it was cut off.'],
  timeout: ['No answer in time', 'The command is stuck or very slow. The app keeps trying.'],
  channelClosed: ['Reading interrupted', 'The server ended the command. The app keeps trying.'],
  sessionLimit: [
    'No session left for the monitor',
    'The server limits the sessions of one connection (MaxSessions). Close a terminal pane, or raise the limit in sshd_config.',
  ],
  driverMismatch: [
    'Driver/library version mismatch',
    'The NVIDIA driver was updated, but the old kernel module is still loaded. Reboot the server.',
  ],
  driverNotLoaded: ['GPU driver not loaded', 'The tool is installed but cannot reach its driver.'],
  gpuPermissionDenied: [
    'No access to the GPUs',
    'Add your user to the group that owns the GPU devices (usually render or video), then reconnect.',
  ],
  noGpus: ['No GPUs found', 'The driver is loaded but sees no device.'],
  enginePermissionDenied: [
    'Permission denied',
    'Your user may not use the container engine. Add it to the docker group, then reconnect.',
  ],
  engineStopped: ['The container engine is not running', 'Start its service on the server.'],
  clusterNotConfigured: [
    'No cluster is configured',
    'kubectl has no current context. Set one in ~/.kube/config on the server.',
  ],
  clusterForbidden: ['Access forbidden', 'Your account may not list nodes, deployments or pods.'],
  clusterUnauthorized: ['Not signed in to the cluster', 'Renew the credentials that kubectl uses.'],
  clusterUnreachable: [
    'The cluster is unreachable',
    'kubectl could not connect to its API server.',
  ],
  databaseDenied: [
    'Login refused',
    'The app never enters a password. Choose a user who needs none, or save it in ~/.pgpass or ~/.my.cnf on the server.',
  ],
  databaseUnreachable: ['Not running', 'Start the database, or set its port or container.'],
  targetRefused: ['Not answering', 'Nothing is listening on this port.'],
  notHttp: ['Not answering', 'The port sent no HTTP response.'],
};

export function describeTelemetryError(error: unknown): TelemetryErrorDescription {
  const [title, message] = ERROR_TEXTS[getErrorCode(error) ?? ''] ?? [
    'Could not read from the server',
    describeError(error),
  ];
  return { title, message, detail: (error instanceof ToolError && error.detail) || null };
}
