import type { ReactNode } from 'react';

import type { EvaluatedLayout } from '@/lib/catalog/types';
import type { ResultDescription } from '@/lib/messages/types';

import { Divider } from '../ui/Divider';
import { Figure } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { StatusBadge } from '../ui/StatusBadge';
import { ValueRow } from '../ui/ValueRow';
import { Elevation } from './Elevation';
import { FigureRow } from './FigureRow';
import { ResultHeadline } from './ResultHeadline';

interface ResultSummaryProps {
  layout: EvaluatedLayout;
  description: ResultDescription;
  /** Replaces the plain count. */
  stepper?: ReactNode;
  /** Shown under the figures. */
  countFooter?: ReactNode;
}

/** The content of a result card. */
export function ResultSummary({ layout, description, stepper, countFooter }: ResultSummaryProps) {
  const { status, reason, citation, count, figures, details, notices } = description;
  const { tightNotice, unmarkableNotice } = description;

  return (
    <>
      <ResultHeadline
        badge={<StatusBadge status={status} variant="large" />}
        title={reason}
        detail={citation}
      />
      {unmarkableNotice !== null && (
        <Notice tone="warning" isOnCard>
          {unmarkableNotice}
        </Notice>
      )}
      <Elevation layout={layout} />
      <FigureRow count={stepper ?? <Figure {...count} isAccented isCentered />} figures={figures} />
      {tightNotice !== null && (
        <Notice tone="warning" isOnCard>
          {tightNotice}
        </Notice>
      )}
      {countFooter}
      {details.length > 0 && <Divider color="cardBorder" />}
      {details.map((detail) => (
        <ValueRow key={detail.label} {...detail} isOnCard />
      ))}
      {notices.length > 0 && <Divider color="cardBorder" />}
      {notices.map(({ tone, text }, index) => (
        <Notice key={index} tone={tone} isOnCard>
          {text}
        </Notice>
      ))}
    </>
  );
}
