import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { readBundledContent } from '../features/content';
import { playHapticTick } from '../features/quiz';
import { createRepository } from '../features/records';
import { deviceSharing } from '../features/sharing';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    repository: createRepository(AsyncStorage),
    readContent: readBundledContent,
    sharing: deviceSharing,
    playHapticTick,
    getCurrentTime: () => new Date(),
    createId: () => randomUUID(),
  };
}
