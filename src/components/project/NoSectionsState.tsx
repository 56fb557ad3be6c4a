import { useContentSize } from '@/hooks/useContentSize';

import { RailIllustration } from '../result/Elevation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface NoSectionsStateProps {
  onAddSection: () => void;
  onSplitRun: () => void;
}

const ILLUSTRATION_WIDTH = 200;

export function NoSectionsState({ onAddSection, onSplitRun }: NoSectionsStateProps) {
  const { isShort } = useContentSize();
  return (
    <EmptyState
      illustration={!isShort && <RailIllustration width={ILLUSTRATION_WIDTH} />}
      title="No sections yet"
      message="Add the rail between two posts, or split a long run into equal bays."
    >
      <Button label="Add section" icon="add" onPress={onAddSection} />
      <Button
        label="Split a long run"
        icon="cut-outline"
        variant="secondary"
        onPress={onSplitRun}
      />
    </EmptyState>
  );
}
