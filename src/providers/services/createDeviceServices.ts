import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createBrightness } from './brightness';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { HtmlPreview } from './HtmlPreview';
import { keepAwake } from './keepAwake';
import { logoPicker } from './logoPicker';
import { printer } from './printer';
import { readAssetBase64 } from './readAssetBase64';
import { getRegion } from './region';
import { sharing } from './sharing';
import { hideSplashScreen } from './splashScreen';
import { SystemBars } from './SystemBars';
import type { Services } from './types';

const DATABASE_NAME = 'evenrail.db';

export function createDeviceServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    createId: randomUUID,
    getRegion,
    hideSplashScreen,
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    readAssetBase64,
    keyValueStore: AsyncStorage,
    files,
    haptics,
    keepAwake,
    brightness: createBrightness(),
    logoPicker,
    documentPicker,
    printer,
    sharing,
    HtmlPreview,
    SystemBars,
  };
}
