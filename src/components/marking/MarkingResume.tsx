import { useResumeMarking } from '@/hooks/useResumeMarking';

/** A component of its own, so that the hook's subscriptions do not render the navigator again. */
export function MarkingResume() {
  useResumeMarking();
  return null;
}
