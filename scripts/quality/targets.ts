import type { QuizMode } from '../../features/diagnosis';
import type { QualityMetrics } from './measureQuality';

export interface Target {
  metricName: keyof QualityMetrics;
  label: string;
  unit: '%' | '';
  fractionDigits: number;
  comparison: '≥' | '≤';
  /** A mode without a threshold does not have the metric. */
  thresholds: Partial<Record<QuizMode, number>>;
}

export const TARGETS: readonly Target[] = [
  {
    metricName: 'accuracyPercent',
    label: 'Clear people given their own type',
    unit: '%',
    fractionDigits: 1,
    comparison: '≥',
    thresholds: { quick: 82, thorough: 91 },
  },
  {
    metricName: 'worstTypeAccuracyPercent',
    label: 'The same, for the worst type',
    unit: '%',
    fractionDigits: 1,
    comparison: '≥',
    thresholds: { quick: 72, thorough: 85 },
  },
  {
    metricName: 'typeFrequencyRatio',
    label: 'Commonest ÷ rarest type, random people',
    unit: '',
    fractionDigits: 2,
    comparison: '≤',
    thresholds: { quick: 1.3, thorough: 1.3 },
  },
  {
    metricName: 'tiePercent',
    label: 'Ties for first, random people',
    unit: '%',
    fractionDigits: 1,
    comparison: '≤',
    thresholds: { quick: 14, thorough: 6 },
  },
  {
    metricName: 'medianFitPercent',
    label: 'Median fit, clear people',
    unit: '%',
    fractionDigits: 0,
    comparison: '≥',
    thresholds: { thorough: 70 },
  },
  {
    metricName: 'characterCount',
    label: 'Characters to read, options included',
    unit: '',
    fractionDigits: 0,
    comparison: '≤',
    thresholds: { quick: 420, thorough: 1260 },
  },
];
