import { readFileSync } from 'node:fs';

import { createCatalog } from '@/lib/catalog/builtInCatalog';
import { LIMITS } from '@/lib/jobs/limits';
import type { FontFace, PacketOptions } from '@/lib/pdf/types';

import {
  BUILT_IN_CATALOG,
  buildFlatInputs,
  buildRakeInputs,
  buildSection,
  buildSlope,
  buildStyleChoice,
  inchesToMm,
  METRIC,
} from '../../support/layoutBuilders';
import {
  buildMixedSections,
  buildPacketBranding,
  buildPacketOptions,
} from '../../support/packetBuilders';

function readFontFace(family: string, weight: number, path: string): FontFace {
  return {
    family,
    weight,
    base64: readFileSync(require.resolve(`@expo-google-fonts/${path}.ttf`), 'base64'),
  };
}

export const FONT_FACES = [
  readFontFace('Barlow', 400, 'barlow/400Regular/Barlow_400Regular'),
  readFontFace('Barlow', 600, 'barlow/600SemiBold/Barlow_600SemiBold'),
  readFontFace(
    'Barlow Semi Condensed',
    600,
    'barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold',
  ),
];

/** Fills every typed text to its limit with `character`, on a stair with every input set. */
function buildLongTextCase(character: string): Partial<PacketOptions> {
  const name = character.repeat(LIMITS.nameLength);
  const notes = character.repeat(LIMITS.notesLength);
  const style = { ...BUILT_IN_CATALOG.styles[0], id: 'long-style', name };
  const rule = { ...BUILT_IN_CATALOG.rules[0], id: 'long-rule', name, citation: name };
  const inputs = buildRakeInputs({
    slope: buildSlope({ railClearanceMm: 0 }),
    fixedOnCenterMm: 127,
    bracketAllowanceMm: 6.35,
    overrideCount: 9,
  });
  const section = buildSection({
    label: name,
    inputs,
    balusterHeightMm: 900,
    baluster: buildStyleChoice(style.id),
    codeRuleId: rule.id,
  });
  return {
    project: { name, clientName: name, siteAddress: character.repeat(LIMITS.addressLength), notes },
    branding: buildPacketBranding({
      companyName: name,
      licenseLine: name,
      contactLine: character.repeat(LIMITS.contactLength),
    }),
    catalog: createCatalog([style], [rule]),
    sections: [
      { ...section, notes },
      ...Array.from({ length: 6 }, () => section),
      { ...section, inputs: buildFlatInputs() },
    ],
  };
}

export const PACKET_CASES: Record<string, Partial<PacketOptions>> = {
  'every layout kind': { sections: buildMixedSections(4) },
  'every layout kind in metric': { sections: buildMixedSections(4), format: METRIC },
  '100 sections': { sections: buildMixedSections(100) },
  '500 marks': {
    sections: [
      buildSection({
        inputs: buildFlatInputs({ runLengthMm: inchesToMm(390), overrideCount: 500 }),
        baluster: buildStyleChoice('iron-square-1-2'),
      }),
    ],
  },
  'notes of 2,000 lines': {
    project: { ...buildPacketOptions().project, notes: 'a\n'.repeat(2000) },
  },
  'notes of blank lines': { sections: [buildSection({ notes: `a${'\n'.repeat(3998)}b` })] },
  'unbroken wide capitals': buildLongTextCase('W'),
  'unbroken Chinese': buildLongTextCase('漢'),
  'unbroken emoji': buildLongTextCase('😀'),
};
