import { AppText } from '../../components/AppText';
import { SectionCard } from '../../components/SectionCard';

interface Props {
  title: string;
  paragraphs: readonly string[];
}

export function ParagraphsCard({ title, paragraphs }: Props) {
  return (
    <SectionCard title={title}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} size="sm">
          {paragraph}
        </AppText>
      ))}
    </SectionCard>
  );
}
