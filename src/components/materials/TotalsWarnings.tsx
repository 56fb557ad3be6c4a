import type { BillOfMaterials } from '@/lib/materials/types';
import { describeTotalsWarnings } from '@/lib/messages/describeProject';

import { Notice } from '../ui/Notice';

export function TotalsWarnings({ bill }: { bill: BillOfMaterials }) {
  return describeTotalsWarnings(bill).map((warning) => (
    <Notice key={warning} tone="warning" isOnCard>
      {warning}
    </Notice>
  ));
}
