import { jest } from '@jest/globals';
import { render } from '@testing-library/react-native';

import { App } from '../../App';
import { readBundledContent } from '../../features/content';
import { createMemoryRepository } from './memoryRepository';
import { waitForPressLock } from './userActions';

/** Local time, so that its formatted form is the same in every time zone. */
const CURRENT_TIME = new Date(2027, 1, 3, 9, 5);

let idCount = 0;

function createStandIns() {
  return {
    repository: createMemoryRepository(),
    readContent: readBundledContent,
    sharing: {
      shareText: jest.fn(async () => 'presented'),
      canShareFile: async () => true,
      shareFile: jest.fn(async () => {}),
      deleteTemporaryFile: jest.fn(),
    },
    playHapticTick: jest.fn(),
    getCurrentTime: () => CURRENT_TIME,
    createId: () => `id-${++idCount}`,
  };
}

/** Launches the app with a stand-in for each service not in `overrides`. Returns the services. */
export async function renderApp(overrides = {}) {
  const services = { ...createStandIns(), ...overrides };
  render(<App services={services} />);
  await waitForPressLock();
  return services;
}
