import { RECOVERY_TEXT } from '../../lib/text/recovery';
import { MessageView } from '../animals';

export function ContentErrorView() {
  return <MessageView typeId="owl" {...RECOVERY_TEXT.contentError} />;
}
