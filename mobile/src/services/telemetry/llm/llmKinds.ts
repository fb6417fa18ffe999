export type LlmKind = 'ollama' | 'vllm' | 'sglang' | 'tgi' | 'llamacpp' | 'triton' | 'openai';

interface LlmKindDefinition {
  label: string;
  /** Matches the start of a command line, after any Python interpreter. */
  commandPattern: RegExp;
  imagePattern: RegExp;
  portOption: string;
  /** Newest release first. */
  defaultPorts: number[];
  /** The default port in the official image, where it differs. */
  imagePort?: number;
  /** True when the process never listens on anything but its HTTP port. */
  hasSingleListener?: boolean;
  /** Null where the health route can generate a token (SGLang, TGI) or does not exist. */
  healthPath: string | null;
}

export const LLM_KINDS: Record<LlmKind, LlmKindDefinition> = {
  ollama: {
    label: 'Ollama',
    commandPattern: /^ollama (serve|start)\b/,
    imagePattern: /(^|\/)ollama\/ollama\b/,
    portOption: '--port',
    defaultPorts: [11434],
    hasSingleListener: true,
    healthPath: null,
  },
  vllm: {
    label: 'vLLM',
    commandPattern:
      /^vllm((\.entrypoints\.cli\.main)? serve|\.entrypoints\.(openai|launchers)\.api_server)\b/,
    imagePattern: /(^|\/)vllm-openai\b/,
    portOption: '--port',
    defaultPorts: [8000],
    healthPath: '/health',
  },
  sglang: {
    label: 'SGLang',
    commandPattern: /^(sglang serve|sglang\.launch_server)\b/,
    imagePattern: /(^|\/)lmsysorg\/sglang\b/,
    portOption: '--port',
    defaultPorts: [30000],
    healthPath: null,
  },
  tgi: {
    label: 'TGI',
    commandPattern: /^text-generation-router\b/,
    imagePattern: /(^|\/)text-generation-inference\b/,
    portOption: '--port',
    defaultPorts: [3000],
    imagePort: 80,
    healthPath: null,
  },
  llamacpp: {
    label: 'llama.cpp',
    commandPattern: /^llama(-server| server?)\b/,
    imagePattern: /(^|\/)llama\.cpp:server/,
    portOption: '--port',
    defaultPorts: [9931, 8080],
    hasSingleListener: true,
    healthPath: '/health',
  },
  triton: {
    label: 'Triton',
    commandPattern: /^tritonserver\b/,
    imagePattern: /(^|\/)tritonserver\b/,
    portOption: '--http-port',
    defaultPorts: [8000],
    healthPath: '/v2/health/ready',
  },
  openai: {
    label: 'OpenAI-compatible',
    commandPattern: /^(llama_cpp\.server|trtllm-serve)\b/,
    imagePattern: /(^|\/)(llama-cpp-python|nvcr\.io\/nim)\b/,
    portOption: '--port',
    defaultPorts: [8000],
    healthPath: null,
  },
};

/** Narrows the processes whose command line is fetched. It must cover every `commandPattern`. */
export const LLM_PROGRAM_PATTERN =
  'ollama|vllm|sglang|text-generation-router|llama.serve|llama_cpp|tritonserver|trtllm-serve';

export interface LlmEndpoint {
  /** Null until a port that the user added has answered. */
  kind: LlmKind | null;
  host: string;
  port: number;
  /** Null when Triton's separate metrics port is not known to be its own. */
  metricsPort: number | null;
  containerName: string | null;
}
