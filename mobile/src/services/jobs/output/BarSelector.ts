import { isEvaluationWord } from './metricNames';
import { getBarFraction, type ProgressBar } from './parseProgressBar';

const EPOCH_BAR_LABEL_PATTERN = /^epochs?:?$/i;
const EPOCH_RATE_PATTERN = /epochs?\/s|s\/epoch/;

function isOpen(bar: ProgressBar): boolean {
  return (getBarFraction(bar) ?? 0) < 1;
}

export function isEvaluationBar({ label }: ProgressBar): boolean {
  return /^predict/i.test(label) || label.split(/\W+/).some(isEvaluationWord);
}

/** Tells the bar of the run from those around it and inside it. A total identifies a bar. */
export class BarSelector {
  current: ProgressBar | null = null;
  /** True when a training loss was printed while `current` was shown. */
  hasLoss = false;
  private outer: ProgressBar | null = null;

  selectRole(bar: ProgressBar, hasLoss: boolean): 'steps' | 'epochs' | 'nested' {
    const { current } = this;
    const countsEpochs =
      EPOCH_BAR_LABEL_PATTERN.test(bar.label) || EPOCH_RATE_PATTERN.test(bar.postfix);
    if (countsEpochs || bar.total === this.outer?.total) return 'epochs';
    if (current && isEvaluationBar(bar) && !isEvaluationBar(current)) return 'nested';
    if (current && current.total !== bar.total) {
      const isYounger = (bar.elapsedSeconds ?? 0) <= (current.elapsedSeconds ?? 0);
      const isInside = isYounger && (isOpen(current) || this.hasLoss);
      if (isInside && !hasLoss && bar.label === '') return 'nested';
      // `for epoch in trange(10): for batch in tqdm(loader)`.
      if (isInside && hasLoss && !this.hasLoss && current.label === '') this.outer = current;
      this.hasLoss = false;
    }
    this.current = bar;
    return 'steps';
  }

  /** An unlabelled bar that turned out to count the epochs around `current`. */
  getOuterBar(): ProgressBar | null {
    return this.outer;
  }

  clearCurrent(): void {
    this.current = null;
    this.hasLoss = false;
  }
}
