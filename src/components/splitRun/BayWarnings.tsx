import { useSettings } from '@/hooks/useSettings';
import type { EvaluatedLayout } from '@/lib/catalog/types';
import { describeResult } from '@/lib/messages/describeResult';

import { Notice } from '../ui/Notice';

/** What qualifies the status of a bay, such as a stair triangle that was not checked. */
export function BayWarnings({ layout }: { layout: EvaluatedLayout }) {
  const { unmarkableNotice, tightNotice, notices } = describeResult(layout, useSettings());
  const stairWarnings = notices.filter(({ tone }) => tone === 'warning').map(({ text }) => text);

  return [unmarkableNotice, tightNotice, ...stairWarnings]
    .filter((text) => text !== null)
    .map((text) => (
      <Notice key={text} tone="warning" isOnCard>
        {text}
      </Notice>
    ));
}
