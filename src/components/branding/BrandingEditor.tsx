import { StyleSheet, View } from 'react-native';

import { useBrandingForm } from '@/hooks/useBrandingForm';
import { useContentSize } from '@/hooks/useContentSize';
import type { StoredBranding } from '@/lib/pdf/readPacketBranding';
import { SPACING } from '@/lib/theme/metrics';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { BrandingTextFields } from './BrandingTextFields';
import { HeaderPreview } from './HeaderPreview';
import { LogoCard } from './LogoCard';

export function BrandingEditor({ branding }: { branding: StoredBranding }) {
  const { control, setFocus, isSaving, saveAndClose, saveAndOpenSystemSettings } =
    useBrandingForm(branding);
  const { isShort, isCompact } = useContentSize();

  // The preview stays in view while typing, where the keyboard leaves room for it and a field.
  const isPreviewPinned = !isShort && !isCompact;
  const preview = <HeaderPreview control={control} logoDataUri={branding.logoDataUri} />;
  const header = (
    <>
      <ScreenHeader title="Branding" exit="back" />
      {isPreviewPinned && <View style={styles.pinnedPreview}>{preview}</View>}
    </>
  );

  return (
    <Screen
      presentation="stack"
      header={header}
      footer={<Button label="Save branding" isBusy={isSaving} onPress={saveAndClose} />}
    >
      {!isPreviewPinned && preview}
      <LogoCard branding={branding} onOpenSystemSettings={saveAndOpenSystemSettings} />
      <BrandingTextFields control={control} setFocus={setFocus} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedPreview: { paddingHorizontal: SPACING.lg, paddingBottom: 6 },
});
