import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { describePending, type PendingEvaluation } from '@/lib/draft/describePending';
import type { SectionInputs } from '@/lib/layout/inputs';
import { BLOCK_GAP, RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { RailIllustration, useCardContentWidth } from './Elevation';
import { FigureRow } from './FigureRow';
import { ResultHeadline } from './ResultHeadline';

interface PendingResultProps {
  kind: SectionInputs['kind'];
  evaluation: PendingEvaluation;
  stepper: ReactNode;
  countFooter: ReactNode;
  onPress: () => void;
}

/** The content of a result card before there is a result, in the same arrangement. */
export function PendingResult({
  kind,
  evaluation,
  stepper,
  countFooter,
  onPress,
}: PendingResultProps) {
  const styles = useStyles();
  const width = useCardContentWidth();
  const isInvalid = evaluation.state === 'invalid';
  const labels = kind === 'rake' ? ['Level gap', 'Cut angle'] : ['Clear gap', 'On center'];

  // The count has no field of its own, so its error stands here.
  const detail = isInvalid
    ? (evaluation.errors.count ?? 'No result yet')
    : 'Count, gap and marks follow';

  return (
    <>
      <Touchable onPress={onPress} style={styles.prompt}>
        <ResultHeadline
          badge={<PendingBadge isInvalid={isInvalid} />}
          title={describePending(evaluation)}
          detail={detail}
        />
        <View style={isInvalid ? styles.invalidDrawing : styles.emptyDrawing}>
          <RailIllustration kind={kind} width={width} background="card" />
        </View>
      </Touchable>
      <FigureRow count={stepper} figures={labels.map((label) => ({ label, value: '–' }))} />
      {countFooter}
    </>
  );
}

/** Stands where the status badge will be. */
export function PendingBadge({ isInvalid }: { isInvalid: boolean }) {
  return (
    <View style={useStyles().badge}>
      <Icon name={isInvalid ? 'alert-circle' : 'arrow-down'} size={21} color="cardAccent" />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, typeScale }) => ({
  prompt: { gap: BLOCK_GAP },
  badge: {
    width: Math.round(23 * typeScale) + 2 * SPACING.sm,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.cardControl,
  },
  emptyDrawing: { opacity: 0.6 },
  invalidDrawing: { opacity: 0.25 },
}));
