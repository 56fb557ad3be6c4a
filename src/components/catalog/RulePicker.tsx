import { useRef } from 'react';

import { useSettings } from '@/hooks/useSettings';
import type { CodeRule } from '@/lib/catalog/types';
import { formatLimit } from '@/lib/length/formatLength';
import { describeRule } from '@/lib/messages/describeRule';

import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface RulePickerProps {
  isOpen: boolean;
  rules: CodeRule[];
  selectedId: string;
  /** Also shows the selected rule's stair triangle, which is a check and not a choice. */
  isStair?: boolean;
  onSelect: (ruleId: string) => void;
  onClose: () => void;
}

export function RulePicker({
  isOpen,
  rules,
  selectedId,
  isStair = false,
  onSelect,
  onClose,
}: RulePickerProps) {
  const { units } = useSettings();
  const selectedRule = rules.find(({ id }) => id === selectedId);
  const chosenId = useRef<string | null>(null);

  // Saving the choice may open a dialog, which iOS presents only once the sheet is gone.
  function reportChoice() {
    if (chosenId.current !== null) onSelect(chosenId.current);
    chosenId.current = null;
  }

  return (
    <Sheet isOpen={isOpen} title="Code rule" onRequestClose={onClose} onClosed={reportChoice}>
      <ListGroup>
        {rules.map((rule) => (
          <ChoiceRow
            key={rule.id}
            title={rule.name}
            detail={describeRule(rule, units)}
            isSelected={rule.id === selectedId}
            onPress={() => {
              chosenId.current = rule.id;
              onClose();
            }}
          />
        ))}
      </ListGroup>
      {isStair && selectedRule && selectedRule.triangleLimitMm !== null && (
        <ListGroup title="Checked on stairs when you enter the rail clearance">
          <ListRow
            icon="triangle-outline"
            title="Stair guard triangle"
            detail={`${selectedRule.triangleCitation ?? selectedRule.citation} · under ${formatLimit(selectedRule.triangleLimitMm, units)}`}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
