import type { JobProgress } from '../jobProgress';
import { BarSelector, isEvaluationBar } from './BarSelector';
import { getRunPosition, type EpochState, type StepState } from './getRunPosition';
import { LOSS } from './metricNames';
import { parseFields, type LineFields } from './parseFields';
import { getBarFraction, isPreparationBar, type ProgressBar } from './parseProgressBar';

// A tracker's summary repeats old values, and the Trainer's holds the mean loss of the run.
const SUMMARY_PATTERN = /^wandb: |train_runtime/;
const NO_METRICS = new Map<string, number>();

/** Follows a job's counters and loss through its output, one line at a time. */
export class ProgressReader {
  /** Grows each time that the job reports a new position. */
  advanceCount = 0;
  /** The steps between the last two reports. */
  stepInterval: number | null = null;
  private readonly bars = new BarSelector();
  private step: StepState | null = null;
  private epoch: (EpochState & { isQuoted: boolean }) | null = null;
  private loss: number | null = null;
  private declaredTotalSteps: number | null = null;
  private declaredTotalEpochs: number | null = null;
  private isZeroBased = false;
  private hasStepRestarted = false;
  private hasEpochChangedInBar = false;
  private isBarAcrossEpochs = false;
  private isAfterClosedBar = false;

  /** `knownTotalSteps` is the run's total according to earlier output. */
  constructor(private readonly knownTotalSteps: number | null = null) {}

  /** `bar` is the result of `parseProgressBar(line)`. Returns the metrics on the line. */
  readLine(line: string, bar: ProgressBar | null): Map<string, number> {
    if (!bar) return this.readText(line);
    const metrics = isPreparationBar(bar) ? NO_METRICS : this.readBar(bar);
    if (bar.trailingText.trim() === '') return metrics;
    this.isAfterClosedBar = false;
    return new Map([...metrics, ...this.readText(bar.trailingText, true)]);
  }

  getProgress(): JobProgress {
    const isLossNan = this.loss !== null && !Number.isFinite(this.loss);
    return {
      ...getRunPosition(this.step, this.epoch),
      loss: isLossNan ? null : this.loss,
      isLossNan,
    };
  }

  private readText(line: string, isInsideBar = false): Map<string, number> {
    if (SUMMARY_PATTERN.test(line)) return NO_METRICS;
    const fields = parseFields(line);
    const { step, epoch, metrics } = fields;
    this.declaredTotalSteps = fields.declaredTotalSteps ?? this.declaredTotalSteps;
    this.declaredTotalEpochs = fields.declaredTotalEpochs ?? this.declaredTotalEpochs;
    const previousEpoch = this.epoch?.count;
    const isEpochReport =
      epoch && (step || epoch.total || metrics.size > 0 || /^\W*epoch/i.test(line));
    if (isEpochReport) this.setEpoch(epoch, !step && metrics.size > 0);
    const hasEpochChanged = this.epoch?.count !== previousEpoch;

    const bar = this.bars.current;
    const isBarOpen = bar !== null && (getBarFraction(bar) ?? 0) < 1;
    const isBarLeading = bar !== null && (isInsideBar || (isBarOpen && step?.total === null));
    if (step && !isBarLeading) this.readStep(step, epoch !== null, hasEpochChanged);
    else if (isEpochReport && !epoch.isQuoted) {
      this.hasEpochChangedInBar ||= hasEpochChanged && isBarOpen;
      // The position is now the boundary between two epochs.
      if (this.step?.isPerEpoch && (hasEpochChanged || metrics.size > 0))
        this.step = { ...this.step, count: 0, fraction: 0 };
    } else if (!step && metrics.size === 0 && this.isAfterClosedBar && !this.bars.hasLoss) {
      // The loop was left and the program went on to something else.
      this.bars.clearCurrent();
      this.step = null;
    }
    this.isAfterClosedBar = false;
    this.readLoss(metrics);
    return metrics;
  }

  private readStep(
    { count, total: printedTotal, scope }: NonNullable<LineFields['step']>,
    hasEpoch: boolean,
    hasEpochChanged: boolean,
  ): void {
    this.bars.clearCurrent();
    // An evaluation line often repeats the step without the total that the training lines print.
    const { total: lastTotal = null, isPerEpoch: wasPerEpoch } = this.step ?? {};
    const isSameRun = !wasPerEpoch && count >= (this.step?.count ?? 0) && count <= (lastTotal ?? 0);
    const runTotal = this.declaredTotalSteps ?? (isSameRun ? lastTotal : null);
    const total = printedTotal ?? (scope === 'epoch' ? null : runTotal);
    this.hasStepRestarted ||= hasEpochChanged && count <= (this.step?.count ?? -1);
    const isPerEpoch =
      this.epoch !== null &&
      printedTotal !== null &&
      scope !== 'run' &&
      (scope === 'epoch' ||
        this.hasStepRestarted ||
        !this.fitsWholeRun(count, printedTotal, hasEpoch));
    const fraction = total && count <= total ? count / total : null;
    this.setStep({
      count,
      total,
      fraction,
      isPerEpoch,
      countPerSecond: null,
      remainingSeconds: null,
    });
  }

  /** "Epoch 3/10, step 1300/6000" counts the whole run, but "Epoch 3/10, step 100/6000" cannot. */
  private fitsWholeRun(count: number, total: number, hasEpoch: boolean): boolean {
    const { total: totalEpochs, completedCount } = this.epoch ?? {};
    if (!totalEpochs) return true;
    if (total * totalEpochs === this.knownTotalSteps) return false;
    const epochOffset = (count / total) * totalEpochs - (completedCount ?? 0);
    const isUncertain = completedCount === 0 && (!hasEpoch || total % totalEpochs !== 0);
    return epochOffset >= 0 && epochOffset <= 1 && !isUncertain;
  }

  private readBar(bar: ProgressBar): Map<string, number> {
    const { epoch, metrics } = parseFields(`${bar.label} | ${bar.postfix}`);
    const previousBar = this.bars.current;
    const role = this.bars.selectRole(bar, metrics.has(LOSS));
    this.isAfterClosedBar = role === 'steps';
    if (role === 'nested' || (isEvaluationBar(bar) && this.loss !== null)) return metrics;

    const epochBar = role === 'epochs' ? bar : this.bars.getOuterBar();
    if (epochBar?.count != null && (role === 'epochs' || !this.epoch)) {
      const count = Math.min(epochBar.count + 1, epochBar.total ?? Infinity);
      if (count !== this.epoch?.count && this.step)
        this.step = { ...this.step, count: 0, fraction: 0 };
      this.epoch = {
        count,
        total: epochBar.total,
        completedCount: epochBar.count,
        isQuoted: false,
      };
      if (this.step) this.step.isPerEpoch = true;
    }
    if (role === 'steps') {
      const hasEpochLabel = epoch !== null && /epoch/i.test(bar.label);
      // Lightning counts from 0, and its Rich bar shows the last index in place of a total.
      const isLightning =
        hasEpochLabel &&
        (bar.postfix.includes('v_num') || (bar.style === 'rich' && bar.postfix.includes('•')));
      this.isZeroBased ||= isLightning;
      const showsLastIndex = isLightning && bar.style === 'rich' && epoch.total !== null;
      if (hasEpochLabel)
        this.setEpoch(showsLastIndex ? { ...epoch, total: Number(epoch.total) + 1 } : epoch, false);
      if (this.hasEpochChangedInBar)
        this.isBarAcrossEpochs = (bar.count ?? 0) >= (previousBar?.count ?? 0);
      this.hasEpochChangedInBar = false;
      const isInEpoch = this.epoch?.isQuoted === false && !this.isBarAcrossEpochs;
      const isPerEpoch = bar.style === 'keras' || hasEpochLabel || isInEpoch;
      this.setStep({ ...bar, fraction: getBarFraction(bar), isPerEpoch });
    }
    this.readLoss(metrics);
    return metrics;
  }

  private setStep(step: StepState): void {
    const increase = (step.count ?? 0) - (this.step?.count ?? 0);
    if (increase !== 0 || step.fraction !== this.step?.fraction) this.advanceCount += 1;
    if (increase > 0 && this.step) this.stepInterval = increase;
    this.step = step;
  }

  /** `isCompleted` is true for the summary that follows an epoch. */
  private setEpoch(epoch: NonNullable<LineFields['epoch']>, isCompleted: boolean): void {
    this.isZeroBased ||= epoch.count === 0;
    if (epoch.count !== this.epoch?.count) this.advanceCount += 1;
    const total = epoch.total ?? this.epoch?.total ?? this.declaredTotalEpochs;
    // "Epoch 3/10" counts from 1, but a bare "Epoch 3" can count from 0.
    const completedCount =
      this.isZeroBased || total !== null
        ? epoch.count - Number(!this.isZeroBased) + Number(isCompleted)
        : null;
    this.epoch = { ...epoch, total, completedCount };
  }

  private readLoss(metrics: Map<string, number>): void {
    const loss = metrics.get(LOSS);
    if (loss === undefined) return;
    if (!this.step && !this.epoch && loss !== this.loss) this.advanceCount += 1;
    this.loss = loss;
    this.bars.hasLoss = this.bars.current !== null;
  }
}
