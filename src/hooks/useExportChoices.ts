import { useMemo, useState } from 'react';

import type { SavedSection } from '@/lib/jobs/types';

export type ExportChoices = ReturnType<typeof useExportChoices>;

/** Everything is included at first. */
export function useExportChoices(sections: SavedSection[]) {
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const [includeNotes, setIncludeNotes] = useState(true);
  const [includeBranding, setIncludeBranding] = useState(true);
  const selectedSections = useMemo(
    () => sections.filter(({ id }) => !excludedIds.has(id)),
    [sections, excludedIds],
  );

  function toggleSection(id: string) {
    setExcludedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }

  return {
    selectedSections,
    excludedIds,
    toggleSection,
    selectAllSections: () => setExcludedIds(new Set()),
    deselectAllSections: () => setExcludedIds(new Set(sections.map(({ id }) => id))),
    includeNotes,
    setIncludeNotes,
    includeBranding,
    setIncludeBranding,
  };
}
