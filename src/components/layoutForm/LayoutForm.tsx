import type { LayoutEditor } from '@/hooks/useLayoutEditor';
import { getRailType } from '@/lib/layout/inputs';

import { SegmentedControl } from '../ui/SegmentedControl';
import { CatalogFields } from './CatalogFields';
import { OptionalFields } from './OptionalFields';
import { RunFields } from './RunFields';
import { MOUNTING_SEGMENTS, RAIL_TYPE_SEGMENTS } from './segments';
import { TreadFields } from './TreadFields';

/** The inputs of Quick Calc and the Section Editor. Render it in a `Screen`, which spaces its blocks. */
export function LayoutForm({ editor }: { editor: LayoutEditor }) {
  const { kind } = editor.draft;

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Rail type"
        segments={RAIL_TYPE_SEGMENTS}
        value={getRailType(kind)}
        onChange={(nextKind) => editor.applyChanges({ kind: nextKind })}
      />
      {kind !== 'flat' && (
        <SegmentedControl
          accessibilityLabel="Balusters stand"
          segments={MOUNTING_SEGMENTS}
          value={kind}
          onChange={(nextKind) => editor.applyChanges({ kind: nextKind })}
        />
      )}
      {kind === 'treads' ? <TreadFields editor={editor} /> : <RunFields editor={editor} />}
      <CatalogFields editor={editor} />
      {kind !== 'treads' && <OptionalFields editor={editor} />}
    </>
  );
}
