import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { runDetached } from './runDetached';
import { scaleLogo } from './scaleLogo';
import type { LogoPicker } from './types';

export const logoPicker: LogoPicker = {
  async pickLogo() {
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    // A lower quality or `allowsEditing` re-encodes the image and can drop its alpha channel.
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    const asset = result.assets?.[0];
    if (!asset) return { status: 'canceled' };
    return { status: 'picked', pngBase64: await scaleLogo(asset.uri) };
  },
  openSystemSettings: () => runDetached(Linking.openSettings()),
};
