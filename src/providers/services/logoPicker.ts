import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { discardCacheFile } from './discardCacheFile';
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

    // `asset.uri` is the picker's copy in the cache directory, never the photo itself.
    const { pngBase64, uri } = await scaleLogo(asset.uri).finally(() =>
      discardCacheFile(asset.uri),
    );
    discardCacheFile(uri);
    return { status: 'picked', pngBase64 };
  },
  openSystemSettings: () => runDetached(Linking.openSettings()),
};
