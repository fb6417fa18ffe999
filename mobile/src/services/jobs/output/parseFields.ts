import { EVALUATION_PREFIX, isEvaluationWord, LOSS, normalizeMetricName } from './metricNames';

export interface Counter {
  count: number;
  total: number | null;
}

/** The numbers that one line of `print`, `logging` or JSON output names. */
export interface LineFields {
  /** `scope` is what the counter's name says that it counts within. */
  step: (Counter & { scope: 'run' | 'epoch' | 'unknown' }) | null;
  epoch: (Counter & { isQuoted: boolean }) | null;
  /** From a setting such as "max_steps=1000". */
  declaredTotalSteps: number | null;
  declaredTotalEpochs: number | null;
  /** By normalised name. */
  metrics: Map<string, number>;
}

const INTEGER = String.raw`\d{1,3}(?:,\d{3})+(?!\d)|\d+`;
const NUMBER = String.raw`[-+]?(?:(?:${INTEGER})(?:\.\d+)?|\.\d+)(?:e[-+]?\d+)?|[-+]?(?:nan|inf(?:inity)?)\b`;
// A word with an optional value and total, or a counter without a name, such as "[450/1000]".
const TOKEN_PATTERN = new RegExp(
  String.raw`([a-z][\w/@]*…?)(?:(['"]?\s*[:=]\s*|\s+#?|(?=\[))['"[(]?\s*(?:tensor\(|np\.float\d+\()?(${NUMBER})(?:\s*(?:/|of)\s*(${INTEGER})(?![\d.]*\.\d))?(%|[:/-]\d|[a-z]+)?)?` +
    String.raw`|(?:^|[\s[(|])(${INTEGER})\s*/\s*(${INTEGER})(?![\d/]|\.\d| \d\d:\d\d)`,
  'gi',
);
// "Epoch(train) [1][50/7330]" is read as "train Epoch [1][50/7330]".
const PHASE_SUFFIX_PATTERN = /\b(epoch|iter)\((train|val|test)\)/i;
// In "Train: 4 [150/1251]", the number before the counter is the epoch.
const UNNAMED_EPOCH_PATTERN = /\b(train(?:ing)?):? +(\d+ *\[ *\d+ *\/)/i;
const STEP_NAME_PATTERN = /^(global_?)?(steps?|it|iters?|itr|iterations?|(num_)?updates?)$/;
const BATCH_NAME_PATTERN = /^(mini)?batch(_idx)?$/;
const EPOCH_NAME_PATTERN = /^(epoch|ep)$/;
const TOTAL_STEPS_PATTERN =
  /\b(?:total|max|num)[_ ](?:(?:train|training|optimization)[_ ])?(?:steps|iters|iterations)['"]? ?[:=] ?(\d[\d,]*)/i;
const TOTAL_EPOCHS_PATTERN = /\b(?:total|max|num)[_ ](?:train_)?epochs['"]? ?[:=] ?(\d+)/i;
// After one of these, a number is a setting or a past value: "best loss 0.3", "warmup steps 500".
const OTHER_VALUE_WORD_PATTERN =
  /^(best|min|max|lowest|target|previous|prev|initial|packet|stop|warmup|every|per|total|num|optimization|accumulation|from)$/;
const SETTINGS_PATTERN =
  /Namespace\(|Arguments\(|\b(config|args|hparams|hyperparameters)\b['"]?[:= ]/i;
const WELL_KNOWN_METRIC_PATTERN =
  /loss|^(eval\/)?(lr|acc|accuracy|ppl|perplexity|reward|grad_norm)$/;

function parseValue(text: string): number {
  return /inf/i.test(text) ? Infinity : Number(text.replaceAll(',', ''));
}

/** Rich cuts a name that is wider than its column: "train_l…". */
function completeName(name: string): string {
  return name.replace(/_l(o|os|oss)?…$/, '_loss');
}

function createCounter(count: string, total: string | undefined): Counter | null {
  const counter = { count: parseValue(count), total: total ? parseValue(total) : null };
  const isValid = Number.isInteger(counter.count) && counter.count >= 0 && counter.total !== 0;
  return isValid && counter.count <= (counter.total ?? Infinity) ? counter : null;
}

function getStepScope(name: string): 'run' | 'epoch' | 'unknown' {
  if (name.startsWith('global')) return 'run';
  return BATCH_NAME_PATTERN.test(name) ? 'epoch' : 'unknown';
}

export function parseFields(line: string): LineFields {
  const readSetting = (pattern: RegExp) => parseValue(pattern.exec(line)?.[1] ?? '') || null;
  const fields: LineFields = {
    step: null,
    epoch: null,
    declaredTotalSteps: readSetting(TOTAL_STEPS_PATTERN),
    declaredTotalEpochs: readSetting(TOTAL_EPOCHS_PATTERN),
    metrics: new Map(),
  };
  if (!/\d|nan|inf/i.test(line) || SETTINGS_PATTERN.test(line)) return fields;

  let unnamedCounter: Counter | null = null;
  let isEvaluation = false;
  let previousWord = '';
  let isStepInSentence = false;
  const text = line
    .replace(PHASE_SUFFIX_PATTERN, '$2 $1')
    .replace(UNNAMED_EPOCH_PATTERN, '$1 epoch $2');
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const [, word = '', separator = '', value, total, suffix, count, countTotal] = match;
    const qualifier = previousWord;
    previousWord = value === undefined ? word.toLowerCase() : '';
    if (count) {
      if (!isEvaluation) unnamedCounter ??= createCounter(count, countTotal);
      continue;
    }
    // "Test: [10/50] Loss 0.5" and "train loss 1.9, val loss 2.0".
    if (isEvaluationWord(word)) isEvaluation = true;
    else if (/^train(ing)?$/i.test(word)) isEvaluation = false;
    if (value === undefined) {
      if (fields.step && word.length > 2) isStepInSentence = true;
      continue;
    }
    const isOtherValue = OTHER_VALUE_WORD_PATTERN.test(qualifier);
    const name = normalizeMetricName(completeName(word), isEvaluation);
    if (suffix || (isOtherValue && !(qualifier === 'total' && name.endsWith(LOSS)))) continue;

    if (EPOCH_NAME_PATTERN.test(word.toLowerCase())) {
      const counter = createCounter(value, total);
      fields.epoch ??= counter && { ...counter, isQuoted: /['"]/.test(separator) };
    } else if (STEP_NAME_PATTERN.test(name) || BATCH_NAME_PATTERN.test(name)) {
      const counter = createCounter(value, total);
      const scope = getStepScope(qualifier === 'global' ? qualifier : name);
      if (!counter || (fields.step && scope !== 'run')) continue;
      fields.step = { ...counter, scope };
      isStepInSentence = counter.total === null && !/^(|info|debug|global)$/.test(qualifier);
    } else if (total) {
      if (name === '') unnamedCounter ??= createCounter(value, total);
      else if (/^(info|debug)$/.test(name)) unnamedCounter ??= createCounter(value, total);
    } else if (
      WELL_KNOWN_METRIC_PATTERN.test(name) ||
      (/[:=]/.test(separator) && /[.e]/.test(value))
    ) {
      if (name !== '' && !fields.metrics.has(name)) fields.metrics.set(name, parseValue(value));
    }
  }

  const names = [...fields.metrics.keys()];
  // "Step 2/5: install the drivers" and "saved at step 500" are not reports of progress.
  if (isStepInSentence && names.length === 0) fields.step = null;
  const hasTrainingMetric = names.some(
    (name) => WELL_KNOWN_METRIC_PATTERN.test(name) && !name.startsWith(EVALUATION_PREFIX),
  );
  if (unnamedCounter && (hasTrainingMetric || fields.epoch))
    fields.step ??= { ...unnamedCounter, scope: fields.epoch ? 'epoch' : 'unknown' };
  return fields;
}
