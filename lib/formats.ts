/** Intl is avoided: its ja-JP currency sign is full-width, and it is slow to initialise on Hermes. */
function formatYen(amountYen: number): string {
  return `¥${String(amountYen).replace(/\B(?=(\d{3})+$)/g, ',')}`;
}

export function formatCostRange(minYen: number, maxYen: number): string {
  return minYen === maxYen ? formatYen(minYen) : `${formatYen(minYen)}–${formatYen(maxYen)}`;
}

export function formatMonthRange(minMonths: number, maxMonths: number): string {
  return minMonths === maxMonths ? `${minMonths}か月` : `${minMonths}–${maxMonths}か月`;
}

/** Formats `isoTimestamp` in the device's time zone, in Japanese whatever the device's locale. */
export function formatDateTime(isoTimestamp: string): string {
  const date = new Date(isoTimestamp);
  const minutes = String(date.getMinutes()).padStart(2, '0');
  return `${date.getFullYear()}年${date.getMonth() + 1}月${date.getDate()}日 ${date.getHours()}:${minutes}`;
}
