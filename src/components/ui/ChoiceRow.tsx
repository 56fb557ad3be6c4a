import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a picker. */
export function ChoiceRow({ isSelected, ...props }: ChoiceRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="checkmark-circle" size={24} /> : null}
      {...props}
    />
  );
}
