import { useLocalSearchParams } from 'expo-router';

import { StyleEditor } from '@/components/styles/StyleEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useCatalogEntry } from '@/hooks/useCatalogEntry';
import { useSettings } from '@/hooks/useSettings';
import {
  createEmptyStyleDraft,
  createStyleCopyDraft,
  createStyleDraft,
} from '@/lib/draft/styleDraft';

/** Edits `styleId`, copies `sourceId`, or starts empty. */
export default function StyleEditorScreen() {
  const { styleId, sourceId } = useLocalSearchParams<{ styleId?: string; sourceId?: string }>();
  const { units } = useSettings();
  const id = styleId ?? sourceId;

  if (id === undefined) return <StyleEditor initialDraft={createEmptyStyleDraft(units)} />;
  return <PrefilledEditor id={id} isCopy={styleId === undefined} />;
}

function PrefilledEditor({ id, isCopy }: { id: string; isCopy: boolean }) {
  return (
    <QueryScreen query={useCatalogEntry('styles', id)} recordName="Style" presentation="modal">
      {(style) =>
        isCopy ? (
          <StyleEditor initialDraft={createStyleCopyDraft(style)} />
        ) : (
          <StyleEditor initialDraft={createStyleDraft(style)} styleId={id} />
        )
      }
    </QueryScreen>
  );
}
