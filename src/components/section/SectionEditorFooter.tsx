import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { useIsKeypadOpen } from '@/hooks/useIsKeypadOpen';
import type { SectionForm } from '@/hooks/useSectionForm';
import { useSubmitSection } from '@/hooks/useSubmitSection';
import { getRunField } from '@/lib/draft/sectionDraft';
import type { SectionFields } from '@/lib/jobs/types';
import { BLOCK_GAP } from '@/lib/theme/metrics';
import { useKeypadStore } from '@/providers/KeypadProvider';

import { Button } from '../ui/Button';
import { SaveStatus } from './SaveStatus';

interface SectionEditorFooterProps {
  form: SectionForm;
  isSaving: boolean;
  onSave: (fields: SectionFields) => void;
  /** Resolves to true when the form has been reset for the next section. */
  onSaveAndAdd?: (fields: SectionFields) => Promise<boolean>;
}

export function SectionEditorFooter({
  form,
  isSaving,
  onSave,
  onSaveAndAdd,
}: SectionEditorFooterProps) {
  const submitSection = useSubmitSection(form);
  const keypadStore = useKeypadStore();
  const { isCompact } = useContentSize();
  const isKeypadOpen = useIsKeypadOpen();
  const { evaluation } = form.editor;
  const shape = isKeypadOpen ? 'pill' : 'block';

  async function saveAndAdd(fields: SectionFields) {
    const isReset = await onSaveAndAdd?.(fields);
    if (isReset) keypadStore.getState().activateField(getRunField(form.editor.draft));
  }

  return (
    <>
      {!isKeypadOpen && evaluation.state === 'valid' && <SaveStatus layout={evaluation.layout} />}
      <View style={styles.row}>
        {onSaveAndAdd && (
          <Button
            label={isCompact ? 'Save and add' : 'Save and add another'}
            accessibilityLabel="Save and add another"
            variant="secondary"
            shape={shape}
            isDisabled={isSaving}
            onPress={() => submitSection(saveAndAdd)}
            style={styles.shrinkingButton}
          />
        )}
        <Button
          label="Save"
          shape={shape}
          isDisabled={isSaving}
          onPress={() => submitSection(onSave)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: BLOCK_GAP },
  button: { flexGrow: 1 },
  shrinkingButton: { flexGrow: 1, flexShrink: 1 },
});
