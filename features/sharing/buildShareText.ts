import { RESULT_TEXT } from '../../lib/text/result';
import { SHARING_TEXT } from '../../lib/text/sharing';
import { SUGGESTION_SLOTS } from '../diagnosis';
import type { Result } from '../records';
import { STORE_LINK } from './storeLink';

export function buildShareText({ snapshot, fitPercent }: Result): string {
  const typeText = SHARING_TEXT.formatType(snapshot.animal, snapshot.typeName);
  const fitText = fitPercent === null ? '' : SHARING_TEXT.formatFit(fitPercent);
  const suggestionsText = SUGGESTION_SLOTS.map(
    (slot) => `${RESULT_TEXT.slotLabels[slot]}：${snapshot.suggestions[slot].name}`,
  ).join(' / ');
  return `${typeText}${fitText}。${suggestionsText} ${STORE_LINK}`;
}
