import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { queryOptions } from '@tanstack/react-query';

import type { FontFace } from '@/lib/pdf/types';
import { useServices } from '@/providers/ServicesProvider';

const PACKET_FONTS = [
  { family: 'Barlow', weight: 400, moduleId: Barlow_400Regular },
  { family: 'Barlow', weight: 600, moduleId: Barlow_600SemiBold },
  { family: 'Barlow Semi Condensed', weight: 600, moduleId: BarlowSemiCondensed_600SemiBold },
];

/** The query never fails: with no font faces, the packet is set in the system font. */
export function usePacketFontsOptions() {
  const { readAssetBase64 } = useServices();

  function readFontFaces(): Promise<FontFace[]> {
    const reads = PACKET_FONTS.map(async ({ moduleId, ...face }) => ({
      ...face,
      base64: await readAssetBase64(moduleId),
    }));
    return Promise.all(reads).catch(() => []);
  }

  return queryOptions({ queryKey: ['packetFonts'], queryFn: readFontFaces, staleTime: 'static' });
}
