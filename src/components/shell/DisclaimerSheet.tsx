import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { useDisclaimer } from '@/hooks/useDisclaimer';
import { SPACING } from '@/lib/theme/metrics';

import { RailIllustration } from '../result/Elevation';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { DisclaimerPoints } from './DisclaimerPoints';

/** Shown until it is accepted. Only its button closes it. */
export function DisclaimerSheet() {
  const { isAccepted, acceptDisclaimer } = useDisclaimer();
  const { contentWidth, isShort } = useContentSize();

  return (
    <Sheet isOpen={!isAccepted} footer={<Button label="I understand" onPress={acceptDisclaimer} />}>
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
