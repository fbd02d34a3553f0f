import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { LicenseList } from '../features/about';
import { ABOUT_TEXT } from '../lib/text/about';

export function LicensesScreen() {
  return (
    <Screen>
      <StackHeader title={ABOUT_TEXT.licenses} />
      <LicenseList />
    </Screen>
  );
}
