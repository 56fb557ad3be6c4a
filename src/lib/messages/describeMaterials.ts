import {
  formatExactLength,
  formatLinearAmount,
  formatLinearLength,
  formatTapeLength,
} from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { SPARE_PERCENT } from '../materials/calculateBillOfMaterials';
import type { BalusterRow, BillOfMaterials } from '../materials/types';
import { describeBaluster } from './describeStyle';
import type { LabeledValue, Notice } from './types';

export interface BalusterRowDescription {
  /** Example: `Wood 2x2 · 36" long`. */
  label: string;
  /** The count and its spares. Example: `85 + 5`. */
  value: string;
  count: string;
  spareCount: string;
  orderCount: string;
  /** Without spares or waste. Example: `255 ft`. */
  linearLength: string;
}

/** The words and figures of a bill of materials, shared by the screen and the PDF. */
export interface MaterialsDescription {
  /** To order, balusters, spares, linear length. */
  totals: [LabeledValue, LabeledValue, LabeledValue, LabeledValue];
  balusters: BalusterRowDescription[];
  /** Example: `Top and bottom rail · 72" long`, `3 each`. */
  rails: LabeledValue[];
  /** Example: `Posts · 3 1/2" wide`, `4`. */
  posts: LabeledValue[];
  notices: Notice[];
}

export function describeMaterials(
  bill: BillOfMaterials,
  format: LengthFormat,
): MaterialsDescription {
  const { units } = format;
  const { totals } = bill;
  const isLengthKnown = totals.balusterCount === 0 || totals.linearLengthMm > 0;
  return {
    totals: [
      { label: 'To order', value: String(totals.orderCount) },
      { label: 'Balusters', value: String(totals.balusterCount) },
      { label: `${SPARE_PERCENT}% spare`, value: String(totals.spareCount) },
      {
        label: `${units === 'metric' ? 'Meters' : 'Feet'}, no spares`,
        value: isLengthKnown ? formatLinearAmount(totals.linearLengthMm, units) : '–',
      },
    ],
    balusters: bill.balusters.map((row) => describeBalusterRow(row, format)),
    rails: bill.rails.map(({ lengthMm, count }) => ({
      label: `Top and bottom rail · ${formatTapeLength(lengthMm, format)} long`,
      value: `${count} each`,
    })),
    posts: bill.posts.map(({ widthMm, count }) => ({
      label: `Posts · ${formatExactLength(widthMm, units)} wide`,
      value: String(count),
    })),
    notices: describeNotices(bill),
  };
}

function describeBalusterRow(row: BalusterRow, format: LengthFormat): BalusterRowDescription {
  const name = row.style?.name ?? `Custom, ${describeBaluster(row, format.units)}`;
  const length =
    row.lengthMm === null ? 'no height set' : `${formatTapeLength(row.lengthMm, format)} long`;
  return {
    label: `${name} · ${length}`,
    value: `${row.count} + ${row.spareCount}`,
    count: String(row.count),
    spareCount: String(row.spareCount),
    orderCount: String(row.orderCount),
    linearLength:
      row.linearLengthMm === null ? '–' : formatLinearLength(row.linearLengthMm, format.units),
  };
}

function describeNotices(bill: BillOfMaterials): Notice[] {
  const notices = [
    ...describeSections('warning', 'Counted, but failing', bill.failingSectionLabels),
    ...describeSections('warning', 'Left out until fixed', bill.invalidSectionLabels),
    ...describeSections(
      'info',
      'Handrail not listed, so measure between the newels',
      bill.treadSectionLabels,
    ),
  ];
  if (bill.balusters.some((row) => row.lengthMm === null)) {
    notices.push({
      tone: 'info',
      text: 'Custom widths with no baluster height are left out of the total length',
    });
  }
  return notices;
}

function describeSections(tone: Notice['tone'], heading: string, labels: string[]): Notice[] {
  return labels.length === 0 ? [] : [{ tone, text: `${heading}: ${labels.join(', ')}` }];
}
