import { screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { updateSettings } from '@/lib/database/settings';

import { buildFlatInputs } from '../../support/layoutBuilders';
import { renderApp } from '../../support/renderApp';
import { renderWithProject } from '../../support/renderWithProject';
import { pressControl } from '../../support/userActions';
import {
  expectMark,
  openQuickCalcMark,
  openSectionMark,
  pressAfterPause,
} from '../../support/markingActions';

const STEPS = { riseMm: 190.5, treadMm: 254, nosingMm: 31.75 };

describe('stepping', () => {
  test('Start marking opens the first mark, with Back disabled', async () => {
    await openQuickCalcMark('Start marking');

    expectMark('Mark 1 of 13', '4 1/2"');
    expect(screen.getByText('Center, from the left post face')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
  });

  test('a tap on a mark opens that mark between the previous and the next', async () => {
    await openQuickCalcMark(/^Mark 4:/);

    expectMark('Mark 4 of 13', '20 1/4"');
    expect(screen.getByLabelText('Previous: 15"')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next: 25 1/2"')).toBeOnTheScreen();
  });

  test('Next and Back each move one mark with a haptic tick', async () => {
    const { services } = await openSectionMark({ index: 3 });

    await pressControl('Next mark');
    expectMark('Mark 5 of 13', '25 1/2"');
    await pressControl('Back');

    expectMark('Mark 4 of 13', '20 1/4"');
    expect(services.haptics.playStep).toHaveBeenCalledTimes(2);
  });

  test('a step is announced to screen readers', async () => {
    await openSectionMark();

    await pressControl('Next mark');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Mark 2 of 13: 9 3/4"',
    );
  });

  test('a short mark and a long one have the same font size', async () => {
    const getFontSize = () =>
      StyleSheet.flatten(screen.getByTestId('current-mark').props.style).fontSize;
    await openSectionMark({ index: 2 });
    const shortMarkSize = getFontSize();

    await pressControl('Next mark');

    expect(getFontSize()).toBe(shortMarkSize);
  });
});

describe('kinds of layout', () => {
  test('metric marks are in millimetres', async () => {
    await openSectionMark({ seed: (database) => updateSettings(database, { units: 'metric' }) });

    expectMark('Mark 1 of 13', '114 mm');
  });

  test('a rake is marked along the rail', async () => {
    const slope = { kind: 'steps', ...STEPS, railClearanceMm: null };
    const inputs = { ...buildFlatInputs(), kind: 'rake', runAxis: 'slope', slope };
    await openSectionMark({ sections: [{ inputs }] });

    expectMark('Mark 1 of 10', '5 3/4"');
    expect(screen.getByText('Center, along the rail from the lower post face')).toBeOnTheScreen();
  });

  test('edge marks with brackets start at the cut end', async () => {
    const inputs = buildFlatInputs({ markReference: 'nearEdge', bracketAllowanceMm: 6.35 });
    await openSectionMark({ sections: [{ inputs }] });

    expectMark('Mark 1 of 13', '3 1/2"');
    expect(screen.getByText('Near edge, from the left cut end of the rail')).toBeOnTheScreen();
  });

  test('a tread mark gives its baluster’s length and says that it repeats', async () => {
    const common = { postWidthMm: 88.9, overrideCount: null, markReference: 'center' };
    const inputs = { kind: 'treads', ...common, ...STEPS, treadCount: 12 };
    await openSectionMark({ sections: [{ inputs, balusterHeightMm: 812.8 }], index: 1 });

    expectMark('Mark 2 of 2', '7"');
    expect(screen.getByText('Baluster: 35 3/4" long')).toBeOnTheScreen();
    expect(screen.getByText('Same marks on all 12 treads')).toBeOnTheScreen();
  });

  test('a refined step is explained', async () => {
    const inputs = buildFlatInputs({ runLengthMm: 69.375 * 25.4 });
    await openSectionMark({
      sections: [{ inputs }],
      seed: (database) => updateSettings(database, { precision: 8 }),
    });

    expect(screen.getByText(/^Marked to 1\/\d+" to keep every gap under 4"$/)).toBeOnTheScreen();
  });

  test('a failing layout is flagged at a mark and at the finish', async () => {
    const inputs = buildFlatInputs({ overrideCount: 11 });
    await openSectionMark({ sections: [{ inputs }], index: 10 });
    expect(screen.getByRole('alert')).toHaveTextContent(/FAILGap exceeds 4" by 5\/8"/);

    await pressControl('Finish');

    expect(within(screen.getByRole('alert')).getByText('FAIL')).toBeOnTheScreen();
  });
});

describe('the finish', () => {
  const twoSections = [{}, { label: 'Side', inputs: buildFlatInputs({ runLengthMm: 914.4 }) }];

  async function finishMarking(sections = [{}]) {
    const app = await openSectionMark({ sections, index: 12 });
    await pressControl('Finish');
    return app;
  }

  test('Mark again returns to the first mark', async () => {
    await finishMarking();
    expect(screen.getByText('All 13 marks made')).toBeOnTheScreen();

    await pressAfterPause('Mark again');

    expectMark('Mark 1 of 13', '4 1/2"');
  });

  test('the last mark can be shown again', async () => {
    await finishMarking();

    await pressAfterPause('Back to the last mark');

    expectMark('Mark 13 of 13', '67 1/2"');
  });

  test('Next section starts marking the project’s next section', async () => {
    await finishMarking(twoSections);
    expect(screen.getByText('Up next: Side')).toBeOnTheScreen();

    await pressAfterPause('Next section');

    expectMark('Mark 1 of 6', '4 5/8"');
    expect(screen.getByText('Side')).toBeOnTheScreen();
  });

  test('Close after Next section opens that section', async () => {
    const getUrl = ({ sectionId }) => `/sections/${sectionId}`;
    const { sections } = await renderWithProject(getUrl, twoSections);
    await pressControl(/^Mark 13: /);
    await pressControl('Finish');
    await pressAfterPause('Next section');

    await pressControl('Close');

    expect(screen).toHavePathname(`/sections/${sections[1].id}`);
    expect(await screen.findByLabelText('Balusters: 6')).toBeOnTheScreen();
  });

  test('Done after the last section opens the project', async () => {
    const { project } = await finishMarking();

    await pressAfterPause('Done');

    expect(screen).toHavePathname(`/projects/${project.id}`);
  });

  test('a double tap on Finish presses no button of the finish', async () => {
    await finishMarking(twoSections);

    await pressControl('Next section');

    expect(screen.getByText('All 13 marks made')).toBeOnTheScreen();
  });

  test('a double tap on Next section does not skip its first mark', async () => {
    await finishMarking(twoSections);

    await pressAfterPause('Next section');
    await pressControl('Next mark');

    expectMark('Mark 1 of 6', '4 5/8"');
  });
});

describe('links', () => {
  test('an index past the last mark opens the first', async () => {
    await openSectionMark({ index: 99 });

    expectMark('Mark 1 of 13', '4 1/2"');
  });

  test('an empty Quick Calc has nothing to mark, and leads back to its inputs', async () => {
    const { services } = await renderApp({ initialUrl: '/marking/quick-calc?index=3' });
    expect(await screen.findByText('Nothing to mark')).toBeOnTheScreen();
    expect(services.keepAwake.activeTags.size).toBe(0);

    await pressControl('Open Quick Calc');

    expect(screen).toHavePathname('/');
  });

  test('a section with no balusters says so, and leads on to the next', async () => {
    await openSectionMark({ sections: [{ inputs: buildFlatInputs({ runLengthMm: 76.2 }) }, {}] });
    expect(screen.getByText('No balusters to mark.')).toBeOnTheScreen();

    await pressControl('Next section');

    expectMark('Mark 1 of 13', '4 1/2"');
  });

  test('an unknown section is not found', async () => {
    await renderApp({ initialUrl: '/marking/unknown' });

    expect(await screen.findByText('Section not found')).toBeOnTheScreen();
  });
});
