import { METRIC_DEFINITIONS, type AlertRule } from './alertRules';

// Longer than the slowest poll. A longer silence means that samples are missing.
const MAX_SAMPLE_SPACING_MS = 30_000;

export interface Observation {
  subject: string;
  /** Null when unknown. It neither counts toward a duration nor clears an alert. */
  value: number | null;
}

export type AlertTransition =
  { kind: 'fired'; subjects: string[]; value: number } | { kind: 'cleared' };

/** Turns the samples of one rule into at most one active alert. */
export class RuleEvaluator {
  private crossedSince = new Map<string, number>();
  /** The subjects that keep the alert active; null while there is no alert. */
  private activeSubjects: Set<string> | null = null;
  private lastSampleTime = -Infinity;

  constructor(readonly rule: AlertRule) {}

  /** Call when samples go missing: every duration starts again. */
  restartDurations(): void {
    this.crossedSince.clear();
  }

  addSample(observations: Observation[], time: number): AlertTransition | null {
    const { metric, threshold, durationSec } = this.rule;
    const { firesBelowThreshold } = METRIC_DEFINITIONS[metric];
    if (time - this.lastSampleTime > MAX_SAMPLE_SPACING_MS) this.restartDurations();
    this.lastSampleTime = time;

    const violations = observations.flatMap(({ subject, value }) =>
      value !== null && (firesBelowThreshold ? value < threshold : value > threshold)
        ? { subject, value, since: this.crossedSince.get(subject) ?? time }
        : [],
    );
    this.crossedSince = new Map(violations.map(({ subject, since }) => [subject, since]));

    const { activeSubjects } = this;
    if (activeSubjects) {
      const subjects = observations
        .filter(({ subject, value }) =>
          value === null ? activeSubjects.has(subject) : this.crossedSince.has(subject),
        )
        .map(({ subject }) => subject);
      this.activeSubjects = subjects.length > 0 ? new Set(subjects) : null;
      return this.activeSubjects ? null : { kind: 'cleared' };
    }

    const expiredViolations = violations.filter(({ since }) => time - since >= durationSec * 1000);
    if (expiredViolations.length === 0) return null;
    const subjects = expiredViolations.map(({ subject }) => subject);
    const values = expiredViolations.map(({ value }) => value);
    this.activeSubjects = new Set(subjects);
    const value = firesBelowThreshold ? Math.min(...values) : Math.max(...values);
    return { kind: 'fired', subjects, value };
  }
}
