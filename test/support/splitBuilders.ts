import { DEFAULT_RULE_ID } from '@/lib/catalog/builtInCatalog';
import { createLengthDraft } from '@/lib/draft/lengthDraft';
import { createSplitDraft } from '@/lib/draft/splitDraft';
import type { SplitInput } from '@/lib/layout/splitRun';
import type { LengthFormat } from '@/lib/length/units';
import { planSplit } from '@/lib/split/planSplit';

import { buildSection, BUILT_IN_CATALOG, buildCustomChoice } from './layoutBuilders';

/** Plans `input` under the IRC guard rule, with 2x2s unless `baluster` is given. */
export function buildSplitPlan(
  input: SplitInput,
  format: LengthFormat,
  baluster = buildCustomChoice(38.1),
) {
  const { label, layout } = createSplitDraft([buildSection({ baluster })], DEFAULT_RULE_ID);
  const rake = input.rake && {
    kind: 'rake' as const,
    angle: String(input.rake.angleDeg),
    runAxis: input.rake.runAxis,
  };
  const draft = {
    label,
    overallLength: createLengthDraft(input.overallLengthMm),
    maxOpening: createLengthDraft(input.maxOpeningMm),
    layout: { ...layout, ...rake, postWidth: createLengthDraft(input.postWidthMm) },
  };

  const { evaluation, bay } = planSplit(draft, BUILT_IN_CATALOG, format);
  if (evaluation.state !== 'valid' || bay.state !== 'valid') {
    throw new Error(`planSplit refused ${JSON.stringify(input)}`);
  }
  return { ...evaluation, layout: bay.layout };
}
