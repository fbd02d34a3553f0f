/** A cancelled or unavailable share rejects. The user is shown nothing in either case. */
export function logShareRejection(error: unknown): void {
  console.info('Sharing did not complete', error);
}
