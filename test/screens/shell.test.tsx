import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { App } from '../../App';
import { shippedContent } from '../../dev/sampleRecords';
import { createMemoryRepository } from '../support/memoryRepository';
import { renderApp } from '../support/renderApp';
import { getButton, openTab, pressButton, waitForPressLock } from '../support/userActions';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '9.8.7' } },
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => {
  useFonts.mockReturnValue([true, null]);
});

describe('the splash screen', () => {
  function renderWithPendingFonts(overrides) {
    useFonts.mockReturnValue([false, null]);
    return renderApp(overrides);
  }

  async function settleFonts(services, error = null) {
    useFonts.mockReturnValue([error === null, error]);
    screen.rerender(<App services={services} />);
    await waitForPressLock();
  }

  test('stays while the fonts load', async () => {
    await renderWithPendingFonts();

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  test.each([
    ['load', null],
    ['fail to load', new Error('Injected font fault')],
  ])('is replaced by Home when the fonts %s', async (_, error) => {
    const services = await renderWithPendingFonts();

    await settleFonts(services, error);

    expect(hideSplashScreen).toHaveBeenCalled();
    expect(getButton('かんたん診断')).toBeOnTheScreen();
  });

  test('does not cover the error screen when the first screen fails to render', async () => {
    const repository = createMemoryRepository({ inProgress: { id: 'session-without-fields' } });
    const services = await renderWithPendingFonts({ repository });

    await settleFonts(services);
    // React logs the error that the boundary caught.
    console.error.mockClear();

    expect(screen.getByRole('heading', { name: /表示できませんでした/ })).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

describe.each(['診断', '履歴', '資格図鑑'])('the tab %s', (label) => {
  test('is selected under its Japanese name alone', async () => {
    await renderApp();

    await openTab(label);

    expect(screen.getByRole(/button|tab/, { selected: true })).toHaveAccessibleName(label);
  });

  test('opens About from its header', async () => {
    await renderApp();
    await openTab(label);

    await pressButton('このアプリについて');

    expect(screen.getByRole('heading', { name: 'このアプリについて' })).toBeOnTheScreen();
  });
});

describe('About', () => {
  async function renderAbout() {
    await renderApp();
    await pressButton('このアプリについて');
  }

  test('shows the version from expo-constants', async () => {
    await renderAbout();

    expect(screen.getByText('バージョン 9.8.7')).toBeOnTheScreen();
  });

  test.each([
    ['everything stays on the device', 'すべて、この端末の中だけ'],
    ['there is no advertising', '広告はありません'],
    ['there is no account', '登録はいりません'],
    ['the diagnosis is a guide', /科学的な性格検査ではなく/],
    ['the app is affiliated with no organiser', /どの資格の主催団体とも関係がありません/],
  ])('says that %s', async (_, statement) => {
    await renderAbout();

    expect(screen.getByText(statement)).toBeOnTheScreen();
  });

  test('lists the twelve types', async () => {
    await renderAbout();

    expect(shippedContent.types.filter(({ name }) => screen.queryByText(name))).toHaveLength(12);
  });

  test("opens the licences, the font's among them", async () => {
    await renderAbout();

    await pressButton('ライセンス');

    expect(screen.getByRole('heading', { name: /Zen Maru Gothic/ })).toBeOnTheScreen();
  });
});
