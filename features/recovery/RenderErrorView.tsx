import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { RECOVERY_TEXT } from '../../lib/text/recovery';
import { MessageView } from '../animals';

export function RenderErrorView({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ScrollColumn>
        <MessageView typeId="dog" {...RECOVERY_TEXT.renderError} autoFocus>
          <Button label={RECOVERY_TEXT.retry} onPress={resetErrorBoundary} />
        </MessageView>
      </ScrollColumn>
    </Screen>
  );
}
