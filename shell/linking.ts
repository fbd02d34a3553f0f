import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackRoutes } from '../lib/routes';

const QUESTION_PATH = 'quiz';

/** Connects the browser's Back button to the navigator. The phone app has no deep links. */
export const LINKING: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', History: 'history', Catalogue: 'catalogue' } },
      Question: QUESTION_PATH,
      Result: 'result/:resultId',
      Qualification: 'qualification/:qualificationId',
      About: 'about',
      Licenses: 'licenses',
    },
  },
  // A reload during a quiz opens Home and its resume banner, as a restart does on a phone.
  getStateFromPath: (path, config) =>
    getStateFromPath(path.startsWith(`/${QUESTION_PATH}`) ? '/' : path, config),
};
