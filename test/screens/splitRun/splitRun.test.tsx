import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/lib/database/settings';

import { buildCustomChoice, buildFlatInputs } from '../../support/layoutBuilders';
import { renderWithProject } from '../../support/renderWithProject';
import { openStores } from '../../support/openStores';
import {
  advanceTime,
  enterText,
  pressControl,
  pressKeys,
  selectOption,
} from '../../support/userActions';

async function openSplitRun(sectionOverrides = [], units = 'metric') {
  const stores = await openStores();
  await updateSettings(stores.database, { units });
  const getUrl = ({ projectId }) => `/edit/split-run?projectId=${projectId}`;
  return renderWithProject(getUrl, sectionOverrides, stores);
}

async function enterRun(overallLength, postWidth, maxOpening) {
  await enterText('Overall length', overallLength);
  await enterText('Post width', postWidth);
  await enterText('Longest opening', maxOpening);
}

describe('6230 mm with 40 mm posts and openings up to 1830 mm', () => {
  test('is 4 bays of 1507.5 mm on 5 posts', async () => {
    await openSplitRun();

    await enterRun('6230', '40', '1830');

    expect(screen.getByLabelText('Bays: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Inside run: 1507.5 mm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Posts: 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mark 5: 6210 mm')).toBeOnTheScreen();
  });

  test('shows the count and status of its section before it is added', async () => {
    await openSplitRun();

    await enterRun('6230', '40', '1830');

    expect(screen.getByText('11 balusters a bay, 44 in all')).toBeOnTheScreen();
    expect(screen.getByText('PASS')).toBeOnTheScreen();
  });

  test('cites the code that it passes', async () => {
    await openSplitRun();

    await enterRun('6230', '40', '1830');

    expect(screen.getByText(/^Baluster gaps are under .* IRC 2021/)).toBeOnTheScreen();
  });

  test('is added as one section, with the post marks in its notes', async () => {
    const { readSections } = await openSplitRun();
    await enterRun('6230', '40', '1830');

    await pressControl('Add 4 bays to project');

    expect(await readSections()).toMatchObject([
      {
        label: 'Section 1',
        quantity: 4,
        inputs: buildFlatInputs({ runLengthMm: 1507.5, postWidthMm: 40 }),
        notes: expect.stringContaining('20 mm, 1568 mm, 3115 mm, 4663 mm, 6210 mm'),
      },
    ]);
  });
});

test('post marks that are finer than the tape setting say so', async () => {
  await openSplitRun([], 'imperial');

  await enterRun('312', '3 1/2', '72');

  expect(screen.getByText(/^Posts are marked to 1\/32"/)).toBeOnTheScreen();
});

test('an extra baluster is announced and saved', async () => {
  const { readSections } = await openSplitRun([], 'imperial');
  await enterRun('368 3/8', '3 1/2', '72');
  expect(screen.getByText(/^One extra baluster a bay/)).toBeOnTheScreen();

  await pressControl('Add 5 bays to project');

  expect(await readSections()).toMatchObject([
    { snapshot: { balusterCount: 13 }, notes: expect.stringContaining('One extra baluster') },
  ]);
});

describe('a baluster added to tight bays', () => {
  async function addBaluster() {
    const app = await openSplitRun([], 'imperial');
    await enterRun('149', '3 1/2', '72');
    await pressControl('Add a baluster to each bay');
    return app;
  }

  test('is saved', async () => {
    const { readSections } = await addBaluster();

    await pressControl('Add 2 bays to project');

    expect((await readSections())[0].snapshot.balusterCount).toBe(13);
  });

  test('is removed by Reset', async () => {
    await addBaluster();

    await pressControl('Reset');

    expect(screen.getByText('12 balusters a bay, 24 in all')).toBeOnTheScreen();
  });

  test('is dropped when the run changes', async () => {
    await addBaluster();

    await enterText('Overall length', '140');

    expect(screen.getByText('12 balusters a bay, 24 in all')).toBeOnTheScreen();
  });
});

test('takes the baluster and the rule of the previous section, but not its spacing', async () => {
  const previous = { baluster: buildCustomChoice(20), codeRuleId: 'canada' };
  const inputs = buildFlatInputs({ fixedOnCenterMm: 110, overrideCount: 16 });
  const { readSections } = await openSplitRun([{ ...previous, inputs }]);
  await enterRun('6230', '40', '1830');

  await pressControl('Add 4 bays to project');

  expect((await readSections())[1]).toMatchObject({
    ...previous,
    inputs: { fixedOnCenterMm: null, overrideCount: null },
  });
});

test('takes the baluster height of the previous section', async () => {
  const { readSections } = await openSplitRun([{ balusterHeightMm: 810 }]);
  await enterRun('6230', '40', '1830');

  await pressControl('Add 4 bays to project');

  expect((await readSections())[1].balusterHeightMm).toBe(810);
});

test('a rake measured level is added with its run along the slope', async () => {
  const { readSections } = await openSplitRun();
  await enterRun('4100', '100', '1800');
  await selectOption('Stair rake');
  await selectOption('Measured level');
  await enterText('Rise', '180');
  await enterText('Tread', '240');

  await pressControl('Add 3 bays to project');

  // On a 3-4-5 slope, 4000 mm between the end centers is 5000 mm, and a post covers 125 mm.
  const [{ inputs }] = await readSections();
  expect(inputs).toMatchObject({
    kind: 'rake',
    runAxis: 'slope',
    runLengthMm: expect.closeTo(5000 / 3 - 125),
    slope: { riseMm: 180, treadMm: 240 },
  });
});

test('a rake warns that its stair triangle is not checked', async () => {
  await openSplitRun();
  await enterRun('4100', '100', '1800');

  await selectOption('Stair rake');
  await enterText('Angle', '35');

  expect(screen.getByText(/Stair triangle not checked/)).toBeOnTheScreen();
});

describe.each([
  ['Longest opening', ['100 m', '40', '900'], 'Over 99 bays. Allow a longer opening'],
  ['Overall length', ['101 m', '40', '1830'], 'Enter 100 m or less'],
  ['Longest opening', ['6230', '40', ''], 'Enter the longest opening'],
])('adding with an invalid %s in %j', (label, [overallLength, postWidth, maxOpening], message) => {
  async function addInvalidSplit() {
    const app = await openSplitRun();
    await enterRun(overallLength, postWidth, maxOpening);
    await pressControl('Add to project');
    await advanceTime(1000);
    return app;
  }

  test('is refused with an error', async () => {
    const { readSections } = await addInvalidSplit();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(await readSections()).toEqual([]);
  });

  test('opens the keypad on that field', async () => {
    await addInvalidSplit();

    await pressKeys('9');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('9');
  });
});

test('bays narrower than the baluster are not added', async () => {
  const { readSections } = await openSplitRun();
  await enterRun('180', '40', '30');

  await pressControl('Add 2 bays to project');

  expect(screen.getByRole('heading', { name: /No baluster layout/ })).toBeOnTheScreen();
  expect(await readSections()).toEqual([]);
});

test('closing an edited split asks first', async () => {
  await openSplitRun();
  await enterText('Overall length', '6230');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
