import type { SectionFields } from '@/lib/jobs/types';
import type { PacketBranding, PacketOptions } from '@/lib/pdf/types';
import {
  BUILT_IN_CATALOG,
  buildFlatInputs,
  buildRakeInputs,
  buildSection,
  buildStyleChoice,
  buildTreadInputs,
  inchesToMm,
  SIXTEENTHS,
} from './layoutBuilders';

/** A grey PNG of 2 × 1 pixels. */
export const LOGO_DATA_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAAAAADRSSBWAAAAC0lEQVQI12OsYwAAAQIAgB/1YsYAAAAASUVORK5CYII=';

export function buildPacketBranding(overrides: Partial<PacketBranding> = {}): PacketBranding {
  return {
    companyName: 'Example Railing Co.',
    licenseLine: 'License 000000',
    contactLine: '555-0100',
    logoDataUri: LOGO_DATA_URI,
    ...overrides,
  };
}

/** Cycles through flat, rake, tread and kit rail sections. */
export function buildMixedSections(sectionCount: number): SectionFields[] {
  return Array.from({ length: sectionCount }, (_, index) => {
    const runLengthMm = inchesToMm(60 + (index % 10) * 5.25);
    const variants = [
      { inputs: buildFlatInputs({ runLengthMm }) },
      {
        inputs: buildRakeInputs({ runLengthMm }),
        baluster: buildStyleChoice('wood-pin-top-1-1-4'),
      },
      { inputs: buildTreadInputs(), baluster: buildStyleChoice('iron-square-1-2') },
      { inputs: buildFlatInputs({ runLengthMm, fixedOnCenterMm: 127, bracketAllowanceMm: 6.35 }) },
    ];
    return buildSection({ label: `Rail ${index + 1}`, ...variants[index % variants.length] });
  });
}

/** One passing 72" section, branded, on Letter. */
export function buildPacketOptions(overrides: Partial<PacketOptions> = {}): PacketOptions {
  return {
    project: {
      name: 'Back deck',
      clientName: 'Sample Client',
      siteAddress: '14 Example Road',
      notes: '',
    },
    sections: [buildSection()],
    catalog: BUILT_IN_CATALOG,
    format: SIXTEENTHS,
    paperSize: 'letter',
    includeNotes: true,
    branding: buildPacketBranding(),
    date: new Date(2027, 0, 10),
    ...overrides,
  };
}
