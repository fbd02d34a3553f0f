import type { TargetResult } from './evaluateTargets';

const LABEL_COLUMN_WIDTH = 40;
const VALUE_COLUMN_WIDTH = 10;

export function formatTable(title: string, results: readonly TargetResult[]): string {
  const rows = results.map(({ target, threshold, value, isMet }) =>
    formatRow(target.label, [
      `${value.toFixed(target.fractionDigits)}${target.unit}`,
      `${target.comparison} ${threshold}${target.unit}`,
      isMet ? 'pass' : 'MISS',
    ]),
  );
  return [formatRow(title, ['Measured', 'Target', 'Result']), ...rows].join('\n');
}

function formatRow(label: string, cells: readonly string[]): string {
  const paddedCells = cells.map((cell) => cell.padStart(VALUE_COLUMN_WIDTH));
  return label.padEnd(LABEL_COLUMN_WIDTH) + paddedCells.join('');
}
