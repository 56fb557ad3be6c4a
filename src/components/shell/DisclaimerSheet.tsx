import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useContentSize } from '@/hooks/useContentSize';
import { useDisclaimer } from '@/hooks/useDisclaimer';
import { SPACING } from '@/lib/theme/metrics';
import { useDialogStore } from '@/providers/DialogProvider';

import { RailIllustration } from '../result/Elevation';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { DisclaimerPoints } from './DisclaimerPoints';

/** Shown until it is accepted. Only its button closes it. */
export function DisclaimerSheet() {
  const { isAccepted, acceptDisclaimer } = useDisclaimer();
  const { contentWidth, isShort } = useContentSize();
  // iOS presents one modal at a time, and "Delete all data" ends in a dialog.
  const hasDialog = useStore(useDialogStore(), (state) => state.dialogs.length > 0);

  return (
    <Sheet
      isOpen={!isAccepted && !hasDialog}
      footer={<Button label="I understand" onPress={acceptDisclaimer} />}
    >
      <View style={styles.heading}>
        {!isShort && <RailIllustration width={contentWidth - 2 * SPACING.xs} />}
        <Text role="heading" variant="title">
          Before you cut
        </Text>
      </View>
      <DisclaimerPoints />
    </Sheet>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.lg, paddingHorizontal: SPACING.xs } });
