import { useSettings } from '@/hooks/useSettings';
import type { SplitForm } from '@/hooks/useSplitForm';
import { describePending } from '@/lib/draft/describePending';
import { describeResult } from '@/lib/messages/describeResult';
import { formatCount } from '@/lib/messages/formatCount';

import { PendingBadge } from '../result/PendingResult';
import { ResultHeadline } from '../result/ResultHeadline';
import { StatusBadge } from '../ui/StatusBadge';

/** The status and the baluster count of the section that the split adds, or what is missing. */
export function BayHeadline({ form }: { form: SplitForm }) {
  const format = useSettings();
  const { evaluation } = form;
  const bay = form.bayEditor.evaluation;

  if (evaluation.state !== 'valid') {
    return (
      <ResultHeadline
        badge={<PendingBadge isInvalid={evaluation.state === 'invalid'} />}
        title={describePending(evaluation)}
        detail="Bays and post marks follow"
      />
    );
  }
  if (bay.state !== 'valid') {
    return (
      <ResultHeadline
        badge={<PendingBadge isInvalid={bay.state === 'invalid'} />}
        title={bay.state === 'invalid' ? 'No baluster layout for these bays' : describePending(bay)}
        detail={(bay.state === 'invalid' && bay.errors[bay.field]) || 'The baluster count follows'}
      />
    );
  }

  const { status, reason, citation } = describeResult(bay.layout, format);
  const { balusterCount } = bay.layout.result;
  const totalCount = balusterCount * evaluation.split.bayCount;
  return (
    <ResultHeadline
      badge={<StatusBadge status={status} variant="large" />}
      title={`${formatCount(balusterCount, 'baluster')} a bay, ${totalCount}\u00A0in\u00A0all`}
      detail={[reason, citation].filter(Boolean).join('\n')}
    />
  );
}
