import type { QuizMode } from '../../features/diagnosis';
import type { QualityMetrics } from './measureQuality';
import { type Target, TARGETS } from './targets';

export interface TargetResult {
  target: Target;
  threshold: number;
  value: number;
  isMet: boolean;
}

/** Compares the unrounded `metrics` with every target that has a threshold for `mode`. */
export function evaluateTargets(metrics: QualityMetrics, mode: QuizMode): TargetResult[] {
  return TARGETS.flatMap((target) => {
    const threshold = target.thresholds[mode];
    if (threshold === undefined) {
      return [];
    }
    const value = metrics[target.metricName];
    if (value === null) {
      throw new Error(`Metric "${target.metricName}" has no value in mode "${mode}"`);
    }
    const isMet = target.comparison === '≥' ? value >= threshold : value <= threshold;
    return { target, threshold, value, isMet };
  });
}
