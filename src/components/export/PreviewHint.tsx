import { useRouter } from 'expo-router';

import { useBranding } from '@/hooks/useBranding';
import { useContentSize } from '@/hooks/useContentSize';

import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** Offers the branding screen until a company name or a logo is saved. */
export function PreviewHint({ isBrandingIncluded }: { isBrandingIncluded: boolean }) {
  const router = useRouter();
  const { data: branding } = useBranding();
  const { isCompact } = useContentSize();

  if (isBrandingIncluded && branding?.companyName === '' && branding.logoDataUri === null) {
    return (
      <TextButton icon="add" label="Add your logo" onPress={() => router.navigate('/branding')} />
    );
  }
  if (isCompact) return null;
  return (
    <Text variant="detail" color="mutedText">
      Pinch to zoom
    </Text>
  );
}
