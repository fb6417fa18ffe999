import type { ErrorOverrides, ErrorTexts } from './errorText';

export const TELEMETRY_ERROR_TEXTS = {
  toolNotFound: {
    title: 'Tool not found on server',
    message: 'Install it on the server to see these readings.',
  },
  toolFailed: {
    title: 'The tool reported an error',
    message: 'Run it in the terminal to find out more.',
  },
  malformedOutput: {
    title: 'Unreadable answer',
    message: 'The tool printed something that the app cannot read.',
  },
  channelClosed: {
    title: 'Reading interrupted',
    message: 'The server ended the command. The app keeps trying.',
  },
  driverMismatch: {
    title: 'Driver/library version mismatch',
    message:
      'The NVIDIA driver was updated, but the old kernel module is still loaded. Reboot the server.',
  },
  driverNotLoaded: {
    title: 'GPU driver not loaded',
    message: 'The tool is installed but cannot reach its driver.',
  },
  gpuPermissionDenied: {
    title: 'No access to the GPUs',
    message:
      'Add your user to the group that owns the GPU devices (usually render or video), then reconnect.',
  },
  noGpus: { title: 'No GPUs found', message: 'The driver is loaded but sees no device.' },
  enginePermissionDenied: {
    title: 'Permission denied',
    message:
      'Your user may not use the container engine. Add it to the docker group, then reconnect.',
  },
  engineStopped: {
    title: 'The container engine is not running',
    message: 'Start its service on the server.',
  },
  clusterNotConfigured: {
    title: 'No cluster is configured',
    message: 'kubectl has no current context. Set one in ~/.kube/config on the server.',
  },
  clusterForbidden: {
    title: 'Access forbidden',
    message: 'Your account may not list nodes, deployments or pods.',
  },
  clusterUnauthorized: {
    title: 'Not signed in to the cluster',
    message: 'Renew the credentials that kubectl uses.',
  },
  clusterUnreachable: {
    title: 'The cluster is unreachable',
    message: 'kubectl could not connect to its API server.',
  },
  databaseDenied: {
    title: 'Login refused',
    message:
      'The app never enters a password. Choose a user who needs none, or save it in ~/.pgpass or ~/.my.cnf on the server.',
  },
  databaseNotFound: {
    title: 'Database not found',
    message: "This user can open no database of that name. Check the name in the card's settings.",
  },
  databaseUnreachable: {
    title: 'Not running',
    message: 'Start the database, or set its port or container.',
  },
  notHttp: { title: 'Not answering', message: 'The port sent no HTTP response.' },
  shellUnavailable: {
    title: 'No shell on the server',
    message: 'The server did not start the POSIX shell (sh) that readings need.',
  },
  shellNotStarted: {
    title: 'A startup file blocks commands',
    message:
      'A startup file on the server, such as .bashrc, starts another shell or waits for input. Make it do that only in interactive shells, then reconnect.',
  },
  passwordExpired: {
    title: 'Your password has expired',
    message:
      'The server runs nothing else until you change it. Change it in the terminal, then reconnect.',
  },
  terminalOnly: {
    title: 'This address offers only a terminal',
    message:
      "It is a gateway that runs no commands and has no file access. Use the provider's direct SSH port instead (on RunPod, SSH over exposed TCP).",
  },
  invalidRequest: {
    title: 'Request not sent',
    message: 'The path or API key has a character that cannot be sent.',
  },
} satisfies ErrorTexts;

export const TELEMETRY_ERROR_OVERRIDES = {
  outputLimit: {
    title: 'Too much output',
    message: 'The tool printed more than the app reads, so it was cut off.',
  },
  timeout: {
    title: 'No answer in time',
    message: 'The command is stuck or very slow. The app keeps trying.',
  },
  sessionLimit: {
    title: 'Waiting for a free session',
    message:
      'The server limits the sessions of one connection (MaxSessions). Readings resume when one is free. Close a terminal pane, or raise the limit in sshd_config.',
  },
  targetRefused: { title: 'Not answering', message: 'Nothing is listening on this port.' },
  unknown: { title: 'Could not read from the server' },
} satisfies ErrorOverrides;
