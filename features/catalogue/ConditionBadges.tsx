import { Badge } from '../../components/Badge';
import { QUALIFICATION_TEXT } from '../../lib/text/qualification';
import type { Qualification } from '../content';

interface Props {
  qualification: Qualification;
}

/** One badge for each condition that can stop a person from taking `qualification`. */
export function ConditionBadges({ qualification: { entry, minimumAge, isPaused } }: Props) {
  return (
    <>
      {entry !== 'open' && <Badge tone="gold" label={QUALIFICATION_TEXT.entryBadges[entry]} />}
      {minimumAge !== null && (
        <Badge tone="gold" label={QUALIFICATION_TEXT.formatMinimumAge(minimumAge)} />
      )}
      {isPaused && <Badge tone="gold" label={QUALIFICATION_TEXT.paused} />}
    </>
  );
}
