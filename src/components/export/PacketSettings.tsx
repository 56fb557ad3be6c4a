import { useRouter } from 'expo-router';

import { useBranding } from '@/hooks/useBranding';
import type { ExportChoices } from '@/hooks/useExportChoices';
import { useSettings } from '@/hooks/useSettings';
import { useWrite } from '@/hooks/useWrite';
import { updateSettings } from '@/lib/database/settings';
import { describeBranding, PAPER_NAMES } from '@/lib/messages/describeExport';

import { SegmentedRow } from '../ui/SegmentedRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

const PAPER_SEGMENTS = [
  { value: 'letter', label: PAPER_NAMES.letter },
  { value: 'a4', label: PAPER_NAMES.a4 },
] as const;

export function PacketSettings({ choices }: { choices: ExportChoices }) {
  const router = useRouter();
  const { paperSize } = useSettings();
  const { data: branding } = useBranding();
  const { runWrite: saveSettings } = useWrite(updateSettings);

  return (
    <ListGroup>
      <SegmentedRow
        title="Paper"
        segments={PAPER_SEGMENTS}
        value={paperSize}
        onChange={(value) => saveSettings({ paperSize: value })}
      />
      <SwitchRow
        title="Include notes"
        value={choices.includeNotes}
        onChange={choices.setIncludeNotes}
      />
      <SwitchRow
        title="Include branding"
        value={choices.includeBranding}
        onChange={choices.setIncludeBranding}
      />
      <ListRow
        title="Edit branding"
        detail={branding && describeBranding(branding)}
        onPress={() => router.navigate('/branding')}
      />
    </ListGroup>
  );
}
