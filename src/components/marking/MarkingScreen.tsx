import { useMemo } from 'react';

import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useMarkingSteps } from '@/hooks/useMarkingSteps';
import { useSaveMarkingPosition } from '@/hooks/useSaveMarkingPosition';
import { useSettings } from '@/hooks/useSettings';
import type { MarkingSubject } from '@/lib/marking/markingSubject';
import { describeMarking, describePosition } from '@/lib/messages/describeMarking';

import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { type MarkingAction, MarkingButtons } from './MarkingButtons';
import { MarkingFinish } from './MarkingFinish';
import { MarkingHeader } from './MarkingHeader';
import { MarkView } from './MarkView';
import { NothingToMark } from './NothingToMark';
import { StatusBanner } from './StatusBanner';

interface MarkingScreenProps {
  /** Must keep its identity between renders. */
  subject: MarkingSubject;
  indexParam: string | undefined;
  /** `onSelect` replaces `subject`. */
  nextSection?: { label: string; onSelect: () => void };
  /** Offered at the finish when there is no next section. */
  onDone: () => void;
}

export function MarkingScreen({ subject, indexParam, nextSection, onDone }: MarkingScreenProps) {
  const format = useSettings();
  const marking = useMemo(() => describeMarking(subject, format), [subject, format]);
  const markCount = marking?.marks.length ?? 0;
  const { index, goToIndex, runUnlessLocked } = useMarkingSteps(marking, indexParam);
  useSaveMarkingPosition(subject.sectionId, marking, index);
  useKeepAwake('marking', markCount > 0);

  const createStepHandler = (nextIndex: number) => () =>
    runUnlessLocked(() => goToIndex(nextIndex));
  const startNextSection = () =>
    runUnlessLocked(() => {
      nextSection?.onSelect();
      goToIndex(0);
    });

  if (!marking || markCount === 0) {
    return (
      <NothingToMark
        subject={subject}
        reason={marking?.emptyReason ?? null}
        onNextSection={nextSection && startNextSection}
      />
    );
  }

  const mark = marking.marks[index];
  const title = mark ? describePosition(index, markCount) : 'Finished';
  const finishAction: MarkingAction = nextSection
    ? { label: 'Next section', onPress: startNextSection }
    : { label: 'Done', onPress: () => runUnlessLocked(onDone) };
  const nextLabel = index + 1 < markCount ? 'Next mark' : 'Finish';
  const footer = mark ? (
    <MarkingButtons
      secondary={{ label: 'Back', isDisabled: index === 0, onPress: createStepHandler(index - 1) }}
      primary={{ label: nextLabel, onPress: createStepHandler(index + 1) }}
    />
  ) : (
    <>
      {nextSection && (
        <Text
          variant="detailStrong"
          align="center"
          numberOfLines={1}
        >{`Up next: ${nextSection.label}`}</Text>
      )}
      <MarkingButtons
        secondary={{ label: 'Mark again', onPress: createStepHandler(0) }}
        primary={finishAction}
        hasEqualWidths
      />
    </>
  );

  return (
    <Screen
      presentation="stack"
      isScrollable={false}
      header={<MarkingHeader title={title} label={subject.label} />}
      footer={footer}
    >
      <StatusBanner marking={marking} />
      {mark ? (
        <MarkView marking={marking} mark={mark} index={index} />
      ) : (
        <MarkingFinish marking={marking} onBack={createStepHandler(markCount - 1)} />
      )}
    </Screen>
  );
}
