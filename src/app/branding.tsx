import { BrandingEditor } from '@/components/branding/BrandingEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useBranding } from '@/hooks/useBranding';

export default function BrandingScreen() {
  return (
    <QueryScreen query={useBranding()} recordName="Branding" presentation="stack">
      {(branding) => <BrandingEditor branding={branding} />}
    </QueryScreen>
  );
}
