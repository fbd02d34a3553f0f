import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform, Share, View } from 'react-native';

import { buildRecord } from '../../dev/sampleRecords';
import { deviceSharing } from '../../features/sharing';
import { buildShareText } from '../../features/sharing/buildShareText';
import { createMemoryRepository } from '../support/memoryRepository';
import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  DOUBLE_TAP_INTERVAL_MS,
  getButton,
  getTextContent,
  openStoredResult,
  pressButton,
} from '../support/userActions';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const { result } = buildRecord({ mode: 'thorough' });
const BUTTON_FRAME = { x: 16, y: 600, width: 358, height: 44 };
const VIEW_TAGS_BY_LABEL = { シェア: 101, 結果をシェア: 102 };

const share = jest.spyOn(Share, 'share');
jest.spyOn(console, 'info').mockImplementation(() => {});

// The test renderer has no native views, so these two stand in for their frames and tags.
View.prototype.measureInWindow.mockImplementation((callback) =>
  callback(BUTTON_FRAME.x, BUTTON_FRAME.y, BUTTON_FRAME.width, BUTTON_FRAME.height),
);
jest
  .spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get')
  .mockReturnValue((view) => VIEW_TAGS_BY_LABEL[view?.props?.accessibilityLabel] ?? null);

beforeEach(() => {
  share.mockResolvedValue({ action: Share.sharedAction });
  shareAsync.mockResolvedValue();
  isAvailableAsync.mockResolvedValue(true);
  Paths.cache.list().forEach((entry) => entry.delete());
});

async function renderResult() {
  const repository = createMemoryRepository({ results: [result] });
  await renderApp({ repository, sharing: deviceSharing });
  await openStoredResult(result);
}

describe('sharing text', () => {
  test.each(['シェア', '結果をシェア'])(
    '%s passes the text, with itself as the anchor on iOS and a title on Android',
    async (label) => {
      await renderResult();

      await pressButton(label);

      const expectedOptions = Platform.select({
        ios: { anchor: VIEW_TAGS_BY_LABEL[label] },
        android: { dialogTitle: '結果をシェア' },
      });
      expect(share.mock.calls).toEqual([[{ message: buildShareText(result) }, expectedOptions]]);
    },
  );

  test('writes no file', async () => {
    await renderResult();

    await pressButton('シェア');

    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('sharing a file', () => {
  test('writes the text to a .txt file in the cache directory', async () => {
    await renderResult();

    await pressButton('ファイルで送る');

    const file = new File(Paths.cache, 'しかくどうぶつ診断結果.txt');
    expect(file.textSync()).toBe(buildShareText(result));
  });

  test("passes the file as plain text, anchored to the button's frame", async () => {
    await renderResult();

    await pressButton('ファイルで送る');

    expect(shareAsync).toHaveBeenCalledWith(Paths.cache.list()[0].uri, {
      mimeType: 'text/plain',
      UTI: 'public.utf8-plain-text',
      dialogTitle: '結果をシェア',
      anchor: BUTTON_FRAME,
    });
  });

  test('a second share replaces the file', async () => {
    await deviceSharing.shareFile('以前の結果', BUTTON_FRAME);
    await renderResult();

    await pressButton('ファイルで送る');

    expect(Paths.cache.list().map((file) => file.textSync())).toEqual([buildShareText(result)]);
  });

  test('deleting the result deletes the file', async () => {
    await renderResult();
    await pressButton('ファイルで送る');

    await pressButton('閉じる');
    await pressButton(/」を削除$/);
    await pressButton('削除する');

    expect(Paths.cache.list()).toEqual([]);
  });

  test('deleteTemporaryFile does not throw when no file exists', () => {
    expect(() => deviceSharing.deleteTemporaryFile()).not.toThrow();
  });

  test('has no button where expo-sharing is unavailable', async () => {
    isAvailableAsync.mockResolvedValue(false);

    await renderResult();

    expect(getButton('シェア')).toBeOnTheScreen();
    expect(screen.queryByText('ファイルで送る')).toBeNull();
  });
});

describe.each([
  ['シェア', share],
  ['ファイルで送る', shareAsync],
])('the button %s', (label, openSheet) => {
  test('opens one sheet on a double tap', async () => {
    await renderResult();

    fireEvent.press(getButton(label));
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButton(label);

    expect(openSheet).toHaveBeenCalledTimes(1);
  });

  describe.each([
    ['is cancelled', () => Promise.resolve({ action: Share.dismissedAction })],
    ['rejects', () => Promise.reject(new Error('No activity can handle the intent'))],
    ['never settles', () => new Promise(() => {})],
  ])('after a share that %s', (_, createOutcome) => {
    beforeEach(async () => {
      openSheet.mockImplementation(createOutcome);
      await renderResult();
    });

    test('shows no message', async () => {
      const initialText = getTextContent(screen.UNSAFE_root);

      await pressButton(label);

      expect(getTextContent(screen.UNSAFE_root)).toBe(initialText);
    });

    test('opens the sheet again', async () => {
      await pressButton(label);
      await pressButton(label);

      expect(openSheet).toHaveBeenCalledTimes(2);
    });
  });
});
