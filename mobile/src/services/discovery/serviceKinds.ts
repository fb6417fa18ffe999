export interface ServiceDefinition {
  name: string;
  /** Matches the start of a command line, after its interpreter and directory. */
  programPattern: RegExp;
  /** Matches a command line anywhere, for a service that runs inside a generic server. */
  argumentPattern?: RegExp;
  imagePattern: RegExp;
  defaultPorts: number[];
  /** Its fixed columns leave no room for the content at a phone's width. */
  needsDesktopLayout?: boolean;
  /** The one request that recognises the service on a default port. */
  probe?: { path: string; bodyPattern: RegExp };
}

/** In order of precedence: MLflow runs inside uvicorn, which is otherwise a plain web server. */
const DEFINITIONS = {
  jupyter: {
    name: 'Jupyter',
    programPattern:
      /^(jupyter[- ](lab|notebook|server|nbclassic)|jupyterlab|jupyter_server|notebook|jupyterhub-singleuser|start-notebook\.(py|sh))( |$)/,
    imagePattern: /jupyter/,
    defaultPorts: [8888],
    probe: { path: '/api', bodyPattern: /^\{"version": ?"[^"]*"\}\s*$/ },
  },
  tensorboard: {
    name: 'TensorBoard',
    programPattern: /^tensorboard(\.main)?( |$)/,
    imagePattern: /tensorboard/,
    defaultPorts: [6006],
    needsDesktopLayout: true,
    probe: { path: '/data/environment', bodyPattern: /"data_location"/ },
  },
  mlflow: {
    name: 'MLflow',
    programPattern: /^mlflow (server|ui)( |$)/,
    argumentPattern: / mlflow\.server[\w.]*:\w/,
    imagePattern: /mlflow/,
    defaultPorts: [5000],
    needsDesktopLayout: true,
    probe: { path: '/', bodyPattern: /<title>MLflow/ },
  },
  ray: {
    name: 'Ray',
    programPattern: /^ray-dashboard/,
    argumentPattern: /\/ray\/dashboard\/dashboard\.py( |$)/,
    imagePattern: /rayproject\/ray/,
    defaultPorts: [8265],
    probe: { path: '/api/version', bodyPattern: /"ray_version"/ },
  },
  streamlit: {
    name: 'Streamlit',
    programPattern: /^streamlit (run|hello)( |$)/,
    imagePattern: /streamlit/,
    defaultPorts: [8501],
    probe: { path: '/_stcore/health', bodyPattern: /^ok$/ },
  },
  gradio: {
    name: 'Gradio',
    programPattern: /^gradio /,
    imagePattern: /gradio/,
    defaultPorts: Array.from({ length: 10 }, (_, index) => 7860 + index),
    probe: { path: '/config', bodyPattern: /"components": ?\[/ },
  },
  codeServer: {
    name: 'code-server',
    programPattern: /^code-server( |$)/,
    argumentPattern: /\/code-server[^/ ]*\/out\/node\/entry( |$)/,
    imagePattern: /code-server/,
    defaultPorts: [8080],
    probe: { path: '/healthz', bodyPattern: /"lastHeartbeat"/ },
  },
  http: {
    name: 'Web server',
    programPattern:
      /^(http\.server|uvicorn|gunicorn|hypercorn|flask|fastapi|manage\.py runserver|http-server|vite|next-server|nginx|caddy|httpd|apache2|busybox httpd)(:| |$)/,
    imagePattern: /(^|\/)(nginx|httpd|caddy)(:|@|$)/,
    defaultPorts: [],
  },
} satisfies Record<string, ServiceDefinition>;

export type ServiceKind = keyof typeof DEFINITIONS;

export const SERVICE_DEFINITIONS: Record<ServiceKind, ServiceDefinition> = DEFINITIONS;

const SERVICE_KINDS = Object.keys(DEFINITIONS) as ServiceKind[];

export function findServiceKind(
  matches: (definition: ServiceDefinition) => boolean | undefined,
): ServiceKind | null {
  return SERVICE_KINDS.find((kind) => matches(SERVICE_DEFINITIONS[kind])) ?? null;
}

/** Such as "Jupyter", or "Port 29500" for an unidentified port. */
export function getServiceName({ kind, port }: { kind: ServiceKind | null; port: number }): string {
  return kind ? SERVICE_DEFINITIONS[kind].name : `Port ${port}`;
}
