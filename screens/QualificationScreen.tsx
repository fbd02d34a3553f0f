import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { StackHeader } from '../components/StackHeader';
import { MessageView } from '../features/animals';
import { QualificationDetail } from '../features/catalogue';
import { findQualification, useContent } from '../features/content';
import { ContentErrorView } from '../features/recovery';
import type { StackScreenProps } from '../lib/routes';
import { QUALIFICATION_TEXT } from '../lib/text/qualification';

export function QualificationScreen({ navigation, route }: StackScreenProps<'Qualification'>) {
  const content = useContent();
  const qualification = content && findQualification(content, route.params.qualificationId);

  return (
    <Screen>
      <StackHeader />
      <ScrollColumn focusable>
        {!content && <ContentErrorView />}
        {content && qualification && (
          <QualificationDetail content={content} qualification={qualification} />
        )}
        {content && !qualification && (
          <MessageView typeId="cat" {...QUALIFICATION_TEXT.notFound} autoFocus>
            <Button
              label={QUALIFICATION_TEXT.openCatalogue}
              onPress={() => navigation.popTo('Tabs', { screen: 'Catalogue' })}
            />
          </MessageView>
        )}
      </ScrollColumn>
    </Screen>
  );
}
