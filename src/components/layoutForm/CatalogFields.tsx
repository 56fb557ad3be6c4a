import type { LayoutEditor } from '@/hooks/useLayoutEditor';
import { getRailType } from '@/lib/layout/inputs';
import { useKeypadStore } from '@/providers/KeypadProvider';

import { LengthField } from '../keypad/LengthField';
import { FieldRow } from '../ui/FieldRow';
import { CatalogRows } from './CatalogRows';
import { getLengthFieldProps } from './fieldProps';

export function CatalogFields({ editor }: { editor: LayoutEditor }) {
  const { draft, applyChanges } = editor;
  const keypadStore = useKeypadStore();

  function selectStyle(styleId: string | null) {
    applyChanges({ styleId });
    if (styleId === null) keypadStore.getState().activateField('balusterWidth');
  }

  return (
    <>
      {draft.styleId === null && (
        <FieldRow>
          <LengthField label="Baluster width" {...getLengthFieldProps(editor, 'balusterWidth')} />
          <LengthField
            label="Narrowest width"
            placeholder="If turned"
            {...getLengthFieldProps(editor, 'narrowestWidth')}
          />
        </FieldRow>
      )}
      <CatalogRows
        railType={getRailType(draft.kind)}
        styleId={draft.styleId}
        codeRuleId={draft.codeRuleId}
        onSelectStyle={selectStyle}
        onSelectRule={(codeRuleId) => applyChanges({ codeRuleId })}
      />
    </>
  );
}
