import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { type EditorDefinition, useCatalogEditor } from '@/hooks/useCatalogEditor';
import { useSettings } from '@/hooks/useSettings';
import { createStyle, previewStyleEdit, updateStyle } from '@/lib/database/customStyles';
import { evaluateStyleDraft, getStylePreview, type StyleDraft } from '@/lib/draft/styleDraft';
import type { StyleFields } from '@/lib/jobs/types';
import { describeStyle } from '@/lib/messages/describeStyle';
import { SPACING } from '@/lib/theme/metrics';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { StyleFormFields } from './StyleFormFields';
import { StyleProfile } from './StyleProfile';

const STYLE_EDITOR: EditorDefinition<StyleDraft, StyleFields> = {
  evaluateDraft: evaluateStyleDraft,
  createEntry: createStyle,
  previewEdit: previewStyleEdit,
  updateEntry: updateStyle,
  getEntryHref: (styleId) => ({ pathname: '/styles/[styleId]', params: { styleId } }),
};

const PROFILE_HEIGHT = 150;

interface StyleEditorProps {
  initialDraft: StyleDraft;
  /** Undefined creates a style. */
  styleId?: string;
}

export function StyleEditor({ initialDraft, styleId }: StyleEditorProps) {
  const { units } = useSettings();
  const { control, isSaving, submitForm } = useCatalogEditor(STYLE_EDITOR, initialDraft, styleId);
  const preview = useWatch({ control, compute: getStylePreview });

  return (
    <Screen
      presentation="modal"
      header={<ScreenHeader exit="close" title={styleId ? 'Edit style' : 'New style'} />}
      footer={<Button label="Save style" isBusy={isSaving} onPress={submitForm} />}
      keypadSummary={
        <Text variant="detailMedium" color={preview ? 'cardText' : 'cardMutedText'}>
          {preview ? describeStyle(preview, units) : 'Enter the sizes as measured'}
        </Text>
      }
    >
      <Card variant="result">
        {preview ? (
          <StyleProfile style={preview} height={PROFILE_HEIGHT} />
        ) : (
          <View style={styles.pending}>
            <Icon name="shapes-outline" size={32} color="cardMutedText" />
            <Text color="cardMutedText" align="center">
              Enter the sizes to see the profile
            </Text>
          </View>
        )}
      </Card>
      <StyleFormFields control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pending: {
    minHeight: PROFILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
