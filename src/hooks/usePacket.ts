import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Project } from '@/lib/jobs/types';
import { buildPacketHtml, type Packet } from '@/lib/pdf/buildPacketHtml';
import { readPacketBranding } from '@/lib/pdf/readPacketBranding';

import { useCatalog } from './useCatalog';
import type { ExportChoices } from './useExportChoices';
import { usePacketFontsOptions } from './usePacketFontsOptions';
import { useSettings } from './useSettings';
import { useStores } from './useStores';

/** The one source of the HTML that is previewed, shared and printed. */
export function usePacketBuilder(project: Project, choices: ExportChoices) {
  const stores = useStores();
  const catalog = useCatalog();
  const settings = useSettings();
  const queryClient = useQueryClient();
  const fontsOptions = usePacketFontsOptions();

  return async function buildPacket(date: Date): Promise<Packet> {
    return buildPacketHtml({
      project,
      sections: choices.selectedSections,
      catalog,
      format: settings,
      paperSize: settings.paperSize,
      includeNotes: choices.includeNotes,
      branding: choices.includeBranding ? await readPacketBranding(stores) : null,
      date,
      fontFaces: await queryClient.fetchQuery(fontsOptions),
    });
  };
}

export function usePacketPreview(project: Project, choices: ExportChoices) {
  const buildPacket = usePacketBuilder(project, choices);
  const settings = useSettings();
  const { excludedIds, includeNotes, includeBranding } = choices;

  return useQuery({
    queryKey: ['packet', project, settings, [...excludedIds], includeNotes, includeBranding],
    queryFn: () => buildPacket(new Date()),
    // A packet can take megabytes, so none is kept once its preview closes.
    gcTime: 0,
  });
}
