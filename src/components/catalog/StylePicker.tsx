import { useCatalog } from '@/hooks/useCatalog';
import { useSettings } from '@/hooks/useSettings';
import { describeStyle } from '@/lib/messages/describeStyle';

import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { StyleGroups } from './StyleGroups';
import { StyleSwatch } from './StyleSwatch';

interface StylePickerProps {
  isOpen: boolean;
  /** Null stands for a custom width. */
  selectedId: string | null;
  onSelect: (styleId: string | null) => void;
  onClose: () => void;
}

export function StylePicker({ isOpen, selectedId, onSelect, onClose }: StylePickerProps) {
  const { styles } = useCatalog();
  const { units } = useSettings();

  const getChoiceProps = (styleId: string | null) => ({
    isSelected: styleId === selectedId,
    onPress: () => {
      onClose();
      onSelect(styleId);
    },
  });

  return (
    <Sheet isOpen={isOpen} title="Baluster" onRequestClose={onClose}>
      <Notice tone="warning">
        Measure your stock. Real sizes vary, and a thinner baluster opens every gap.
      </Notice>
      <ListGroup>
        <ChoiceRow
          icon="resize-outline"
          title="Custom width"
          detail="Enter what you measured"
          {...getChoiceProps(null)}
        />
      </ListGroup>
      <StyleGroups
        styles={styles}
        renderRow={(style) => (
          <ChoiceRow
            key={style.id}
            leading={<StyleSwatch style={style} />}
            title={style.name}
            detail={describeStyle(style, units)}
            {...getChoiceProps(style.id)}
          />
        )}
      />
    </Sheet>
  );
}
