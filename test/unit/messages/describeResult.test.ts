import { describeResult } from '@/lib/messages/describeResult';
import {
  buildFlatInputs,
  buildLayout,
  buildRakeInputs,
  buildSlope,
  buildStyleChoice,
  buildTreadInputs,
  EIGHTHS,
  inchesToMm,
  METRIC,
  SIXTEENTHS,
} from '../../support/layoutBuilders';

const PIN_TOP = { baluster: buildStyleChoice('wood-pin-top-1-1-4') };

const describeSection = (inputs, spec = {}, format = SIXTEENTHS) =>
  describeResult(buildLayout(inputs, spec), format);
const listNotices = (...args) => describeSection(...args).notices.map(({ text }) => text);
const buildRun = (inches, overrides) =>
  buildFlatInputs({ runLengthMm: inchesToMm(inches), ...overrides });
const buildStair = (slope) => buildRakeInputs({ slope: buildSlope(slope) });

test('describes a plain 72" rail with no extras', () => {
  expect(describeSection(buildFlatInputs())).toEqual({
    status: 'pass',
    reason: 'Baluster gaps are under 4"',
    citation: 'IRC 2021 R312.1.3',
    count: { label: 'Balusters', value: '13' },
    figures: [
      { label: 'Clear gap', value: '3 3/4"' },
      { label: 'On center', value: '5 1/4"' },
    ],
    details: [],
    tightNotice: null,
    unmarkableNotice: null,
    notices: [],
  });
});

describe('the reason', () => {
  test.each([
    ['Gap exceeds 4" by 5/8"', buildRun(72, { overrideCount: 11 })],
    ['Gap exceeds 4" by 1/16"', buildRun(48.01, { overrideCount: 8 })],
    ['Gap is exactly 4"; it must be under', buildRun(64.5, { overrideCount: 11 })],
    ['The opening is under 4"', buildRun(3.5)],
    ['Stair triangle exceeds 6" by 1"', buildStair({ railClearanceMm: inchesToMm(2) })],
  ])('reads [%s]', (reason, inputs) => {
    expect(describeSection(inputs).reason).toBe(reason);
  });

  test.each([
    ['irc-guard', METRIC, '101.6 mm'],
    ['irc-stair-guard', EIGHTHS, '4 3/8"'],
    ['canada', SIXTEENTHS, '100 mm'],
  ])('states the limit of %s exactly', (codeRuleId, format, limit) => {
    expect(describeSection(buildRakeInputs(), { codeRuleId }, format).reason).toBe(
      `Baluster gaps are under ${limit}`,
    );
  });

  test('of a failing triangle has its own citation', () => {
    expect(describeSection(buildStair({ railClearanceMm: 50 })).citation).toBe(
      'IRC 2021 R312.1.3 exception 1',
    );
  });
});

describe('the figures', () => {
  test('round a passing gap down from the limit', () => {
    expect(describeSection(buildRun(53), {}, EIGHTHS).figures[0].value).toBe('3 7/8"');
  });

  test('name the axis on a rake', () => {
    expect(describeSection(buildRakeInputs())).toMatchObject({
      figures: [
        { label: 'Level gap', value: '3 7/8"' },
        { label: 'Cut angle', value: '36.9°' },
      ],
      details: [{ label: 'Along the rail', value: 'Gap 4 13/16" · on center 6 11/16"' }],
    });
  });

  test('start with the widest opening when only it fails', () => {
    expect(describeSection(buildRun(72, { overrideCount: 14 }), PIN_TOP).figures[0]).toEqual({
      label: 'Widest opening',
      value: '4 1/4"',
    });
  });

  test('count per tread on an open stair', () => {
    expect(describeSection(buildTreadInputs()).count).toEqual({ label: 'Per tread', value: '2' });
  });

  test.each([
    ['Inside run', '68 1/2"', buildRun(72, { runMode: 'centerToCenter' }), {}],
    ['Inside run', '90" along the rail', buildRakeInputs({ runAxis: 'horizontal' }), {}],
    ['Widest opening', '3 15/16"', buildRun(72), PIN_TOP],
    ['End gap', '1 3/4"', buildRun(70, { fixedOnCenterMm: 127 }), {}],
    ['At the center', 'A gap', buildRun(70, { fixedOnCenterMm: 127 }), {}],
    ['At the center', 'A baluster', buildRun(68.625, { fixedOnCenterMm: 127 }), {}],
    ['Rail cut length', '69"', buildRun(69.5, { bracketAllowanceMm: 6.35 }), {}],
    ['Stair triangle', '5 15/16" · passes', buildStair({ railClearanceMm: 12.7 }), {}],
    [
      'Total',
      '36 balusters on 12 treads',
      buildTreadInputs(),
      { baluster: buildStyleChoice('iron-square-1-2') },
    ],
  ])('include %s: %s', (label, value, inputs, spec) => {
    expect(describeSection(inputs, spec).details).toContainEqual({ label, value });
  });
});

describe('the notices', () => {
  test('offer another baluster when the layout is tight', () => {
    expect(describeSection(buildRun(53)).tightNotice).toBe(
      'Tight: within 1/16" of the limit. Add a baluster for more room.',
    );
  });

  test('offer a smaller spacing when a fixed spacing is tight', () => {
    expect(describeSection(buildRun(72, { fixedOnCenterMm: 139 })).tightNotice).toContain(
      'Reduce the spacing',
    );
  });

  test('say when a passing layout cannot be marked', () => {
    expect(describeSection(buildRun(47.9375, { overrideCount: 8 })).unmarkableNotice).toBe(
      'Too tight to mark with a tape. Add a baluster.',
    );
  });

  test.each([
    ['keep the bottom rail within 1/2" of the nosings', buildStair(), 'irc-guard'],
    [
      'keep the bottom rail within 1 7/16" of the nosings',
      buildStair({ nosingMm: 0 }),
      'irc-guard',
    ],
    ['keep the bottom rail tight to the nosings', buildStair({ nosingMm: 50 }), 'irc-guard'],
    ['no open triangle can pass under this rule, so close it in', buildStair(), 'england'],
    ['this rule sets no limit for it', buildStair(), 'australia'],
    [
      'it needs the rise and tread, not an angle',
      buildRakeInputs({ slope: { kind: 'angle', angleDeg: 37 } }),
      'irc-guard',
    ],
  ])('explain an unchecked triangle: %s', (advice, inputs, codeRuleId) => {
    expect(listNotices(inputs, { codeRuleId })).toContain(`Stair triangle not checked: ${advice}`);
  });

  test('give the handrail height on an IRC stair', () => {
    expect(listNotices(buildStair())).toContain(
      'Handrail height: 34" to 38" above the nosings (IRC 2021 R311.7.8.1)',
    );
  });

  test('point to the newels on an open stair', () => {
    expect(listNotices(buildTreadInputs(), { codeRuleId: 'canada' })).toEqual([
      expect.stringContaining('gaps at the newels'),
    ]);
  });
});
