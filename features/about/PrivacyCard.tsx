import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { MediaRow } from '../../components/MediaRow';
import { SectionCard } from '../../components/SectionCard';
import { ABOUT_TEXT } from '../../lib/text/about';
import { COLORS } from '../../lib/theme';

const PROMISES = [
  { icon: 'shield-checkmark', ...ABOUT_TEXT.promises.onDevice },
  { icon: 'eye-off', ...ABOUT_TEXT.promises.noAdvertising },
  { icon: 'happy', ...ABOUT_TEXT.promises.noAccount },
] as const;

export function PrivacyCard() {
  return (
    <SectionCard title={ABOUT_TEXT.promiseTitle}>
      {PROMISES.map(({ icon, title, body }) => (
        <MediaRow
          key={title}
          leading={
            <IconTile icon={icon} color="teal" backgroundColor={COLORS.tealSoft} size={44} />
          }
        >
          <AppText isBold>{title}</AppText>
          <AppText size="sm" color="muted">
            {body}
          </AppText>
        </MediaRow>
      ))}
    </SectionCard>
  );
}
