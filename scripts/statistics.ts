export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  return computeMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}
