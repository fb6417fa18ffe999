/** The simulated machine behind one demo server. */
export interface DemoHost {
  hostName: string;
  homeDirectory: string;
  /** First in PATH. Holds the simulated tools. */
  binDirectory: string;
  /** The environment of every shell and command. */
  environment: Record<string, string>;
}
