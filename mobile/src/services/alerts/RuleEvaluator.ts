import { MAX_SAMPLE_SPACING_MS } from '../telemetry/engine/Poller';
import { METRIC_DEFINITIONS, type AlertRule } from './alertRules';

// The ranks of one job leave their GPUs within a few samples of each other.
const GROUPING_WINDOW_MS = 5000;

export interface Observation {
  subject: string;
  /** Null when unknown. It neither counts toward a duration nor clears an alert. */
  value: number | null;
}

export interface Violation {
  subject: string;
  value: number;
}

export interface AlertTransition {
  /** The subjects that fired in this sample, which make one alert. */
  violations: Violation[];
  /** False for GPUs that were never seen working, while others on the server are. */
  isAnnounced: boolean;
  recoveredSubjects: string[];
}

/** Tracks each subject of one rule by itself. */
export class RuleEvaluator {
  private crossedSince = new Map<string, number>();
  private readonly activeSubjects = new Set<string>();
  /** The subjects that have been seen within the threshold. */
  private readonly healthySubjects = new Set<string>();
  private lastSampleTime = -Infinity;

  constructor(readonly rule: AlertRule) {}

  /** Call when samples go missing: every duration starts again. */
  restartDurations(): void {
    this.crossedSince.clear();
  }

  addSample(observations: Observation[], time: number): AlertTransition {
    const { metric, threshold } = this.rule;
    const { firesBelowThreshold } = METRIC_DEFINITIONS[metric];
    if (time - this.lastSampleTime > MAX_SAMPLE_SPACING_MS) this.restartDurations();
    this.lastSampleTime = time;

    const crossings = observations.flatMap(({ subject, value }) =>
      value !== null && (firesBelowThreshold ? value < threshold : value > threshold)
        ? { subject, value, since: this.crossedSince.get(subject) ?? time }
        : [],
    );
    this.crossedSince = new Map(crossings.map(({ subject, since }) => [subject, since]));
    for (const { subject, value } of observations) {
      if (value !== null && !this.crossedSince.has(subject)) this.healthySubjects.add(subject);
    }

    const recoveredSubjects = [...this.activeSubjects].filter(
      (subject) =>
        !this.crossedSince.has(subject) &&
        !observations.some((other) => other.subject === subject && other.value === null),
    );
    for (const subject of recoveredSubjects) this.activeSubjects.delete(subject);

    const violations = this.selectExpiredCrossings(crossings, time);
    for (const { subject } of violations) this.activeSubjects.add(subject);
    const isAnnounced =
      metric !== 'gpuIdle' ||
      violations.some(({ subject }) => this.healthySubjects.has(subject)) ||
      observations.every(({ subject }) => this.activeSubjects.has(subject));
    return { violations, isAnnounced, recoveredSubjects };
  }

  /** Waits for the subjects that crossed just after the first, so that they make one alert. */
  private selectExpiredCrossings(crossings: (Violation & { since: number })[], time: number) {
    const pendingCrossings = crossings.filter(({ subject }) => !this.activeSubjects.has(subject));
    const firstSince = Math.min(...pendingCrossings.map(({ since }) => since));
    const hasExpired = ({ since }: { since: number }) =>
      time - since >= this.rule.durationSec * 1000;
    const group = pendingCrossings.filter(({ since }) => since - firstSince <= GROUPING_WINDOW_MS);
    return group.every(hasExpired) ? pendingCrossings.filter(hasExpired) : [];
  }
}
