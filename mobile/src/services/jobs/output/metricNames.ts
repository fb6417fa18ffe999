export const LOSS = 'loss';
export const EVALUATION_LOSS = 'eval/loss';
export const EVALUATION_PREFIX = 'eval/';

const EVALUATION_WORD_PATTERN =
  /^(val|valid|validation|validating|eval|evaluation|evaluating|test|testing|dev)$/;
// These say how a value was gathered, not what it measures.
const NEUTRAL_WORD_PATTERN =
  /^(train|training|trn|tr|avg|avr|average|mean|running|cur|current|metrics)$/;
const LOSS_QUALIFIER_PATTERN = /^(total|step|batch|iter|epoch|lm|losses)$/;

export function isEvaluationWord(word: string): boolean {
  return EVALUATION_WORD_PATTERN.test(word.toLowerCase());
}

/** "train/loss_step" and "Loss/train" become "loss", and "val_loss" becomes "eval/loss". */
export function normalizeMetricName(name: string, isEvaluation = false): string {
  const allWords = name.toLowerCase().split(/[\s_/.-]+/);
  const words = allWords.filter(
    (word) => word !== '' && !isEvaluationWord(word) && !NEUTRAL_WORD_PATTERN.test(word),
  );
  const isLoss =
    words.includes(LOSS) &&
    words.every((word) => word === LOSS || LOSS_QUALIFIER_PATTERN.test(word));
  const baseName = isLoss ? LOSS : words.join('_').replace('learning_rate', 'lr');
  return isEvaluation || allWords.some(isEvaluationWord) ? EVALUATION_PREFIX + baseName : baseName;
}
