import { useState } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import type { LayoutEditor } from '@/hooks/useLayoutEditor';
import { useSettings } from '@/hooks/useSettings';
import { getRulesForRailType } from '@/lib/catalog/selectRule';
import { getRailType } from '@/lib/layout/inputs';
import { describeRule } from '@/lib/messages/describeRule';
import { describeBaluster } from '@/lib/messages/describeStyle';
import { useKeypadStore } from '@/providers/KeypadProvider';

import { RulePicker } from '../catalog/RulePicker';
import { StylePicker } from '../catalog/StylePicker';
import { StyleSwatch } from '../catalog/StyleSwatch';
import { LengthField } from '../keypad/LengthField';
import { FieldRow } from '../ui/FieldRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { getLengthFieldProps } from './fieldProps';

/** The baluster and the code rule, with their pickers. */
export function CatalogFields({ editor }: { editor: LayoutEditor }) {
  const { draft, applyChanges } = editor;
  const catalog = useCatalog();
  const { units } = useSettings();
  const keypadStore = useKeypadStore();
  const [openPicker, setOpenPicker] = useState<'style' | 'rule' | null>(null);

  const railType = getRailType(draft.kind);
  const style = catalog.styles.find(({ id }) => id === draft.styleId);
  const rule = catalog.rules.find(({ id }) => id === draft.codeRuleId);

  function showPicker(picker: 'style' | 'rule') {
    keypadStore.getState().closeKeypad();
    setOpenPicker(picker);
  }

  function selectStyle(styleId: string | null) {
    applyChanges({ styleId });
    if (styleId === null) keypadStore.getState().activateField('balusterWidth');
  }

  return (
    <>
      {!style && (
        <FieldRow>
          <LengthField label="Baluster width" {...getLengthFieldProps(editor, 'balusterWidth')} />
          <LengthField
            label="Narrowest width"
            placeholder="If turned"
            {...getLengthFieldProps(editor, 'narrowestWidth')}
          />
        </FieldRow>
      )}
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
        selectedId={draft.styleId}
        onSelect={selectStyle}
        onClose={() => setOpenPicker(null)}
      />
      <RulePicker
        isOpen={openPicker === 'rule'}
        rules={getRulesForRailType(catalog, railType)}
        selectedId={draft.codeRuleId}
        isStair={railType === 'rake'}
        onSelect={(codeRuleId) => applyChanges({ codeRuleId })}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
}
