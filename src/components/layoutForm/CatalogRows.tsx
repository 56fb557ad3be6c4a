import { useState } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useSettings } from '@/hooks/useSettings';
import { getRulesForRailType } from '@/lib/catalog/selectRule';
import type { RailType } from '@/lib/layout/inputs';
import { describeRule } from '@/lib/messages/describeRule';
import { describeBaluster } from '@/lib/messages/describeStyle';
import { useKeypadStore } from '@/providers/KeypadProvider';

import { RulePicker } from '../catalog/RulePicker';
import { StylePicker } from '../catalog/StylePicker';
import { StyleSwatch } from '../catalog/StyleSwatch';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { memoizeControl } from '../ui/memoizeControl';

interface CatalogRowsProps {
  railType: RailType;
  styleId: string | null;
  codeRuleId: string;
  onSelectStyle: (styleId: string | null) => void;
  onSelectRule: (codeRuleId: string) => void;
}

/** The baluster and the code rule, with their pickers. */
export const CatalogRows = memoizeControl(function CatalogRows({
  railType,
  styleId,
  codeRuleId,
  onSelectStyle,
  onSelectRule,
}: CatalogRowsProps) {
  const catalog = useCatalog();
  const { units } = useSettings();
  const keypadStore = useKeypadStore();
  const [openPicker, setOpenPicker] = useState<'style' | 'rule' | null>(null);

  const style = catalog.styles.find(({ id }) => id === styleId);
  const rule = catalog.rules.find(({ id }) => id === codeRuleId);

  function showPicker(picker: 'style' | 'rule') {
    keypadStore.getState().closeKeypad();
    setOpenPicker(picker);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={style && <StyleSwatch style={style} />}
          icon={style ? undefined : 'resize-outline'}
          title={style?.name ?? 'Custom width'}
          detail={`Baluster · ${style ? describeBaluster(style, units) : 'as measured'}`}
          onPress={() => showPicker('style')}
        />
        {rule && (
          <ListRow
            icon="shield-checkmark-outline"
            title={rule.name}
            detail={describeRule(rule, units)}
            onPress={() => showPicker('rule')}
          />
        )}
      </ListGroup>
      <StylePicker
        isOpen={openPicker === 'style'}
        selectedId={styleId}
        onSelect={onSelectStyle}
        onClose={() => setOpenPicker(null)}
      />
      <RulePicker
        isOpen={openPicker === 'rule'}
        rules={getRulesForRailType(catalog, railType)}
        selectedId={codeRuleId}
        isStair={railType === 'rake'}
        onSelect={onSelectRule}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
});
