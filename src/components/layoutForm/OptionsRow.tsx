import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { memoizeControl } from '../ui/memoizeControl';

interface OptionsRowProps {
  summary: string;
  isExpanded: boolean;
  onPress: () => void;
}

export const OptionsRow = memoizeControl(function OptionsRow({
  summary,
  isExpanded,
  onPress,
}: OptionsRowProps) {
  return (
    <ListGroup>
      <ListRow
        icon="options-outline"
        title="More options"
        detail={summary}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="mutedText" />
        }
        onPress={onPress}
      />
    </ListGroup>
  );
});
