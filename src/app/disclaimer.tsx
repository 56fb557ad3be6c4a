import { View } from 'react-native';

import { PrivacyPoints } from '@/components/settings/PrivacyPoints';
import { DisclaimerPoints } from '@/components/shell/DisclaimerPoints';
import { GroupTitle } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function DisclaimerScreen() {
  return (
    <Screen
      presentation="stack"
      header={<ScreenHeader title="Disclaimer and privacy" exit="back" />}
    >
      <View>
        <GroupTitle>Before you cut</GroupTitle>
        <DisclaimerPoints />
      </View>
      <Notice tone="info">
        A PASS covers the openings only. It does not check guard height, strength or fastening, and
        it is not an inspection.
      </Notice>
      <PrivacyPoints />
    </Screen>
  );
}
