import { useQuickCalc } from '@/hooks/useQuickCalc';

import { WorksiteButton } from '../shell/WorksiteButton';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

export function QuickCalcHeader({ onSave }: { onSave: () => void }) {
  return (
    <ScreenHeader title="Quick Calc">
      <WorksiteButton />
      <SaveButton onPress={onSave} />
    </ScreenHeader>
  );
}

function SaveButton({ onPress }: { onPress: () => void }) {
  const { evaluation } = useQuickCalc();
  return (
    <IconButton
      icon="bookmark-outline"
      accessibilityLabel="Save this layout"
      isDisabled={evaluation.state !== 'valid'}
      onPress={onPress}
    />
  );
}
