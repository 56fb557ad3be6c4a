import { describeEditImpact } from '@/lib/messages/describeEditImpact';

const MOVED_MARKS = {
  sectionCount: 5,
  changedCount: 1,
  countChangedCount: 0,
  statusChangedCount: 0,
  newlyFailingCount: 0,
  newlyInvalidCount: 0,
};

test('the title counts the changed sections, not all that use the entry', () => {
  expect(describeEditImpact(MOVED_MARKS).title).toBe('Recalculate 1 saved section?');
});

test('an edit that only moves marks says that no count or status changes', () => {
  expect(describeEditImpact(MOVED_MARKS).message).toMatch(/^No count or status changes\./);
});
