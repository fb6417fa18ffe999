import { z } from 'zod';

import type { Probe } from '../telemetry/engine/probe';
import { parseListeningSockets, socketProbe } from '../telemetry/network/listenerProbe';
import { parseJson } from '../telemetry/parseValues';

const jupyterServerSchema = z.object({
  port: z.number(),
  token: z.string(),
  base_url: z.string().startsWith('/'),
  secure: z.boolean(),
  root_dir: z.string().optional(),
  /** The name of `root_dir` up to Notebook 6. */
  notebook_dir: z.string().optional(),
});

export type JupyterServer = z.infer<typeof jupyterServerSchema>;

/**
 * The runtime file of a running Jupyter process of the login user. The directory comes from that
 * process's environment, which a non-interactive shell may not share.
 */
export function createJupyterServerProbe(pid: number): Probe<JupyterServer> {
  return {
    name: 'jupyterServer',
    commands: [
      String.raw`[ -O /proc/${pid} ] && {
get_variable() { tr '\000' '\n' </proc/${pid}/environ | sed -n "s/^$1=//p" | grep .; }
home=$(get_variable HOME || echo "$HOME")
data_home=$(get_variable XDG_DATA_HOME || echo "$home/.local/share")
data_directory=$(get_variable JUPYTER_DATA_DIR || echo "$data_home/jupyter")
directory=$(get_variable JUPYTER_RUNTIME_DIR || echo "$data_directory/runtime")
cat "$directory/jpserver-${pid}.json" || cat "$directory/nbserver-${pid}.json"
} 2>/dev/null`,
    ],
    parse: ({ output }) => parseJson(output, jupyterServerSchema),
  };
}

export const hostNameProbe: Probe<string> = {
  name: 'hostName',
  commands: ['exec uname -n'],
  parse: ({ output }) => output.trim(),
};

export function createBoundAddressProbe(port: number): Probe<string[]> {
  return {
    ...socketProbe,
    parse: ({ output }) =>
      parseListeningSockets(output)
        .filter((socket) => socket.port === port)
        .map(({ address }) => address),
  };
}
