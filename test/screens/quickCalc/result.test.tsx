import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { advanceTime, enterText, pressControl, selectOption } from '../../support/userActions';

async function enterRun(runLength) {
  const app = await renderApp();
  await enterText('Run length', runLength);
  return app;
}

async function enterStair() {
  await enterRun('72');
  await selectOption('Stair rake');
  await enterText('Rise', '7 1/2');
  await enterText('Tread', '10');
}

async function selectStyle(name) {
  await pressControl(/Wood 2x2/);
  await selectOption(name);
}

describe('a flat rail', () => {
  test('before any run is typed, the card invites one and shows no error', async () => {
    await renderApp();

    expect(screen.getByText('Enter the run')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('ambiguous text gets a message and no result', async () => {
    await enterRun('6-3');

    expect(screen.getByRole('alert')).toHaveTextContent(/Give each number a unit/);
    expect(screen.queryByText('PASS')).toBeNull();
  });

  test('the marks follow the chosen edge', async () => {
    await enterRun('72');
    expect(screen.getByLabelText('Mark 1: 4 1/2"')).toBeOnTheScreen();

    await selectOption('Near edge');

    expect(screen.getByLabelText('Mark 1: 3 3/4"')).toBeOnTheScreen();
  });

  test('marks that would round a gap open are refined, and say so', async () => {
    await enterRun('53');

    expect(screen.getByText(/Marked to 1\/32"/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mark 2: 10 5/32"')).toBeOnTheScreen();
  });

  test('adding a baluster relieves a tight layout', async () => {
    await enterRun('53');
    expect(screen.getByText(/^Tight/)).toBeOnTheScreen();

    await pressControl('Add a baluster');

    expect(screen.queryByText(/^Tight/)).toBeNull();
  });

  test('a turned style shows its widest opening', async () => {
    await enterRun('72');

    await selectStyle(/Turned pin-top 1\s+1\/4/);

    expect(screen.getByText('Widest opening')).toBeOnTheScreen();
  });

  test('a fixed spacing shows the end gap and what is at the center', async () => {
    await enterRun('70');
    await pressControl(/More options/);

    await enterText('Fixed spacing', '5');

    expect(screen.getByText('1 3/4"')).toBeOnTheScreen();
    expect(screen.getByText('A gap')).toBeOnTheScreen();
  });

  test('a bracket allowance moves the marks to the cut end', async () => {
    await enterRun('72');
    await pressControl(/More options/);

    await enterText('Bracket allowance', '1/4');

    expect(screen.getByLabelText('Mark 1: 4 1/4"')).toBeOnTheScreen();
    expect(screen.getByText(/^Measured from .*cut end/)).toBeOnTheScreen();
  });
});

describe('a manual count', () => {
  test('resets to the automatic count', async () => {
    await enterRun('72');
    await pressControl('Add a baluster');

    await pressControl('Reset to 13');

    expect(screen.getByLabelText('Balusters: 13')).toBeOnTheScreen();
  });

  test('that does not fit can be stepped back', async () => {
    await enterRun('2');
    await pressControl('Add a baluster');
    await pressControl('Add a baluster');
    expect(screen.getByText(/Balusters do not fit/)).toBeOnTheScreen();

    await pressControl('Remove a baluster');

    expect(screen.getByText('PASS')).toBeOnTheScreen();
  });

  test('that fails is felt and announced', async () => {
    const { services } = await enterRun('72');

    await pressControl('Remove a baluster');
    await advanceTime(1000);

    expect(services.haptics.playStatus).toHaveBeenLastCalledWith('fail');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('fail. 12 Balusters'),
    );
  });
});

describe('a stair', () => {
  test('without a rail clearance says that the triangle is not checked', async () => {
    await enterStair();

    expect(
      screen.getByText(/Stair triangle not checked: keep the bottom rail within 1\/2"/),
    ).toBeOnTheScreen();
  });

  test('with too much rail clearance fails under the triangle citation', async () => {
    await enterStair();
    await pressControl(/More options/);

    await enterText('Rail clearance', '1');

    expect(screen.getByText('FAIL')).toBeOnTheScreen();
    expect(screen.getByText(/R312.1.3 exception 1/)).toBeOnTheScreen();
  });

  test('measured level takes more balusters than measured on the slope', async () => {
    await enterStair();

    await selectOption('Measured level');

    expect(screen.getByLabelText('Balusters: 13')).toBeOnTheScreen();
  });

  test('takes a typed angle in place of the rise and tread', async () => {
    await enterStair();

    await enterText('Angle', '30');

    expect(screen.getByLabelText('Cut angle: 30°')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rise')).toHaveDisplayValue('');
  });

  test('at 19° is refused', async () => {
    await enterStair();

    await enterText('Angle', '19');

    expect(screen.getByRole('alert')).toHaveTextContent(/20° to 45°/);
  });

  test('of twelve treads takes 36 iron balusters on the treads', async () => {
    await enterStair();
    await selectStyle(/Iron square 1\/2/);

    await selectOption('On the treads');
    await enterText('Number of treads', '12');

    expect(screen.getByLabelText('Per tread: 3')).toBeOnTheScreen();
    expect(screen.getByText('36 balusters on 12 treads')).toBeOnTheScreen();
  });

  test('has a rule that a flat rail is not offered', async () => {
    await enterStair();
    await pressControl(/Guard openings/);
    await selectOption(/Stair guard openings/);

    await selectOption('Flat');
    await pressControl(/Guard openings/);

    expect(screen.queryByText('Stair guard openings')).toBeNull();
  });
});
