import { createDeviceServices } from '@/providers/services/createDeviceServices';
import type { Services } from '@/providers/services/types';

import { files } from './files';
import { HtmlPreview } from './HtmlPreview';
import { documentPicker, logoPicker } from './pickers';
import { printer } from './printer';
import { readAssetBase64 } from './readAssetBase64';
import { sharing } from './sharing';

function doNothing() {}

function getRegion() {
  const regionCode = new Intl.Locale(navigator.language).maximize().region ?? null;
  return { regionCode, isMetric: regionCode !== 'US' };
}

/** The device services, with a stand-in for each one that a browser lacks. */
export function createBrowserServices(): Services {
  return {
    ...createDeviceServices(),
    getRegion,
    readAssetBase64,
    files,
    haptics: { playKeyPress: doNothing, playStep: doNothing, playStatus: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    brightness: { maximize: doNothing, restore: doNothing },
    logoPicker,
    documentPicker,
    printer,
    sharing,
    HtmlPreview,
  };
}
