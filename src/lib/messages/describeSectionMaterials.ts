import type { EvaluatedLayout } from '../catalog/types';
import { getPostCount } from '../jobs/getPostCount';
import type { SectionFields } from '../jobs/types';
import { formatExactLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import type { LabeledValue } from './types';

/** For all copies of the section, without spares. */
export function describeSectionMaterials(
  section: SectionFields,
  { result, style }: EvaluatedLayout,
  { units }: LengthFormat,
): LabeledValue[] {
  const { quantity } = section;
  const { balusterCount } = result;
  const heightMm = section.balusterHeightMm ?? style?.defaultLengthMm;
  const product = quantity === 1 ? '' : `${quantity} × ${balusterCount} = `;

  return [
    { label: 'Balusters, no spares', value: `${product}${quantity * balusterCount}` },
    {
      label: result.kind === 'treads' ? 'Shortest baluster' : 'Baluster height',
      value: heightMm === undefined ? 'Not set' : formatExactLength(heightMm, units),
    },
    { label: 'Posts', value: String(getPostCount(section)) },
  ];
}
