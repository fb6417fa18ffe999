import { getIncrease, getRate, parseNumber, scaleValue } from '../parseValues';

/** Prometheus series by meaning. A server exports at most one name of each list. */
const SERIES_NAMES = {
  running: [
    'vllm:num_requests_running',
    'sglang:num_running_reqs',
    'tgi_batch_current_size',
    'llamacpp:requests_processing',
  ],
  queued: [
    'vllm:num_requests_waiting',
    'sglang:num_queue_reqs',
    'tgi_queue_size',
    'llamacpp:requests_deferred',
    'nv_inference_pending_request_count',
  ],
  kvCache: [
    'vllm:kv_cache_usage_perc',
    'vllm:gpu_cache_usage_perc',
    'sglang:token_usage',
    'llamacpp:kv_cache_usage_ratio',
  ],
  promptTokens: [
    'vllm:prompt_tokens_total',
    'sglang:prompt_tokens_total',
    'tgi_request_input_length_sum',
    'llamacpp:prompt_tokens_total',
  ],
  outputTokens: [
    'vllm:generation_tokens_total',
    'sglang:generation_tokens_total',
    'tgi_request_generated_tokens_sum',
    'llamacpp:tokens_predicted_total',
  ],
  firstTokenSum: ['vllm:time_to_first_token_seconds_sum', 'sglang:time_to_first_token_seconds_sum'],
  firstTokenCount: [
    'vllm:time_to_first_token_seconds_count',
    'sglang:time_to_first_token_seconds_count',
  ],
  requests: ['nv_inference_request_success'],
  failures: ['nv_inference_request_failure'],
};

type SeriesKey = keyof typeof SERIES_NAMES;
type Totals = Partial<Record<SeriesKey, number>>;

const KEYS_BY_NAME = new Map(
  Object.entries(SERIES_NAMES).flatMap(([key, names]) =>
    names.map((name) => [name, key as SeriesKey]),
  ),
);

/** A value is undefined when the server has no such series, and null until it can be computed. */
export interface LlmMetrics {
  runningCount?: number;
  queuedCount?: number;
  kvCachePct?: number;
  outputTokensPerSecond?: number | null;
  promptTokensPerSecond?: number | null;
  requestsPerSecond?: number | null;
  failureCount?: number;
  /** The mean of the latest requests; at first, of all requests. */
  firstTokenMs?: number | null;
  /** Triton lists its models only here. */
  modelNames: string[];
  totals: Totals;
  readAt: number;
}

function parseSeries(text: string): { totals: Totals; modelNames: string[] } {
  const totals: Totals = {};
  const modelNames = new Set<string>();
  for (const line of text.split('\n')) {
    const nameEndIndex = line.search(/[{ ]/);
    const key = KEYS_BY_NAME.get(line.slice(0, nameEndIndex));
    const value = key && parseNumber(line.slice(Math.max(nameEndIndex, line.lastIndexOf('}') + 1)));
    if (!key || typeof value !== 'number') continue;
    // The tensor-parallel ranks of one SGLang replica repeat the same values.
    if (/\btp_rank="[1-9]/.test(line) && !line.includes('dp_rank=')) continue;
    const total = totals[key] ?? 0;
    totals[key] = key === 'kvCache' ? Math.max(total, value) : total + value;
    const modelName = /[{,]model="([^"]*)"/.exec(line)?.[1];
    if (modelName) modelNames.add(modelName);
  }
  return { totals, modelNames: [...modelNames] };
}

function getFirstTokenMs(totals: Totals, previous: LlmMetrics | null): number | null | undefined {
  const { firstTokenSum, firstTokenCount } = totals;
  if (firstTokenSum === undefined || firstTokenCount === undefined) return undefined;
  const requestCount = getIncrease(firstTokenCount, previous?.totals.firstTokenCount ?? 0);
  if (!requestCount) return previous?.firstTokenMs ?? null;
  const seconds = getIncrease(firstTokenSum, previous?.totals.firstTokenSum ?? 0);
  return scaleValue(seconds, 1000 / requestCount);
}

export function parseLlmMetrics(
  text: string,
  previous: LlmMetrics | null,
  readAt: number,
): LlmMetrics {
  const { totals, modelNames } = parseSeries(text);
  const elapsedSeconds = (readAt - (previous?.readAt ?? 0)) / 1000;
  const getSeriesRate = (key: SeriesKey) => {
    const total = totals[key];
    return total === undefined ? undefined : getRate(total, previous?.totals[key], elapsedSeconds);
  };
  return {
    runningCount: totals.running,
    queuedCount: totals.queued,
    kvCachePct: totals.kvCache === undefined ? undefined : totals.kvCache * 100,
    outputTokensPerSecond: getSeriesRate('outputTokens'),
    promptTokensPerSecond: getSeriesRate('promptTokens'),
    requestsPerSecond: getSeriesRate('requests'),
    failureCount: totals.failures,
    firstTokenMs: getFirstTokenMs(totals, previous),
    modelNames,
    totals,
    readAt,
  };
}
