import { AppText } from '../components/AppText';
import { Deferred } from '../components/Deferred';
import { LinkCard } from '../components/LinkCard';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { StackHeader } from '../components/StackHeader';
import { AnimalsCard, AppIdentity, ParagraphsCard, PrivacyCard } from '../features/about';
import { useContent } from '../features/content';
import type { StackScreenProps } from '../lib/routes';
import { ABOUT_TEXT } from '../lib/text/about';
import { COMMON_TEXT } from '../lib/text/common';

export function AboutScreen({ navigation }: StackScreenProps<'About'>) {
  const content = useContent();

  return (
    <Screen>
      <StackHeader title={COMMON_TEXT.about} />
      <ScrollColumn>
        <AppIdentity />
        <PrivacyCard />
        <ParagraphsCard title={ABOUT_TEXT.methodTitle} paragraphs={ABOUT_TEXT.methodParagraphs} />
        <Deferred>
          {content && <AnimalsCard animalTypes={content.types} />}
          <ParagraphsCard
            title={ABOUT_TEXT.informationTitle}
            paragraphs={ABOUT_TEXT.informationParagraphs}
          />
          <LinkCard onPress={() => navigation.navigate('Licenses')}>
            <AppText isBold>{ABOUT_TEXT.licenses}</AppText>
            <AppText size="sm" color="muted">
              {ABOUT_TEXT.licensesSummary}
            </AppText>
          </LinkCard>
        </Deferred>
      </ScrollColumn>
    </Screen>
  );
}
