import { useCatalog } from '@/hooks/useCatalog';
import type { SectionForm } from '@/hooks/useSectionForm';
import { useSettings } from '@/hooks/useSettings';
import { LIMITS } from '@/lib/jobs/limits';
import { getPostCount } from '@/lib/jobs/getPostCount';
import { formatExactLength } from '@/lib/length/formatLength';

import { KeypadField } from '../keypad/KeypadField';
import { LengthField } from '../keypad/LengthField';
import { LayoutForm } from '../layoutForm/LayoutForm';
import { LiveResultCard } from '../result/LiveResultCard';
import { FieldRow } from '../ui/FieldRow';
import { GroupTitle } from '../ui/ListGroup';
import { TextField } from '../ui/TextField';
import { LabelField } from './LabelField';

/** The body of the Section Editor. Render it in a `Screen`, which spaces its blocks. */
export function SectionFormFields({ form }: { form: SectionForm }) {
  const { editor, fieldEditor, details, detailErrors, labelRef, notesRef, changeDetails } = form;
  const { units } = useSettings();
  const style = useCatalog().styles.find(({ id }) => id === editor.draft.styleId);
  const defaultPostCount = getPostCount({ quantity: Number(details.quantity), postCount: null });

  return (
    <>
      <LiveResultCard editor={editor} />
      <FieldRow minWidths={[170, 90]}>
        <LabelField
          ref={labelRef}
          value={details.label}
          error={detailErrors.label}
          selectTextOnFocus
          onChangeText={(label) => changeDetails({ label })}
        />
        <KeypadField
          name="quantity"
          mode="integer"
          label="Quantity"
          placeholder={`1 to ${LIMITS.quantity}`}
          text={details.quantity}
          error={detailErrors.quantity}
          onChangeText={(quantity) => changeDetails({ quantity })}
        />
      </FieldRow>
      <LayoutForm editor={fieldEditor} />
      <GroupTitle>Materials and notes</GroupTitle>
      <FieldRow>
        <LengthField
          name="balusterHeight"
          nextName="postCount"
          label="Baluster height"
          placeholder={style ? formatExactLength(style.defaultLengthMm, units) : 'Not set'}
          hint={
            editor.draft.kind === 'treads' ? 'The cut length of the shortest' : 'The cut length'
          }
          value={details.balusterHeight}
          error={detailErrors.balusterHeight}
          onChange={(balusterHeight) => changeDetails({ balusterHeight })}
        />
        <KeypadField
          name="postCount"
          mode="integer"
          label="Post count"
          placeholder={detailErrors.quantity ? undefined : String(defaultPostCount)}
          hint="Count shared posts once"
          text={details.postCount}
          error={detailErrors.postCount}
          onChangeText={(postCount) => changeDetails({ postCount })}
        />
      </FieldRow>
      <TextField
        ref={notesRef}
        label="Notes"
        placeholder="Anything to remember on site"
        multiline
        characterLimit={LIMITS.notesLength}
        value={details.notes}
        error={detailErrors.notes}
        onChangeText={(notes) => changeDetails({ notes })}
      />
    </>
  );
}
