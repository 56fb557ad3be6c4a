import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { enterText, pressControl, selectOption } from '../../support/userActions';

async function enterRun(runLength, balusterWidth) {
  await renderApp();
  await pressControl(/Wood 2x2/);
  await selectOption(/Custom width/);
  await enterText('Run length', runLength);
  await enterText('Baluster width', balusterWidth);
  await pressControl('Done');
}

test('acceptance check 1: a 72" run takes 13 balusters at a 3 3/4" gap', async () => {
  await enterRun('72', '1.5');

  expect(screen.getByLabelText('Balusters: 13')).toBeOnTheScreen();
  expect(screen.getByLabelText('Clear gap: 3 3/4"')).toBeOnTheScreen();
  expect(screen.getByText('PASS')).toBeOnTheScreen();
  expect(screen.getByText('IRC 2021 R312.1.3')).toBeOnTheScreen();
});

test('acceptance check 2: center to center takes one post off the run', async () => {
  await enterRun('72', '1.5');
  await enterText('Post width', '3.5');

  await selectOption('Center to center');

  expect(screen.getByText('68 1/2"')).toBeOnTheScreen();
});

test('acceptance check 3: two balusters fewer fail, naming the excess', async () => {
  await enterRun('72', '1.5');

  await pressControl('Remove a baluster');
  expect(screen.getByText('FAIL')).toBeOnTheScreen();
  await pressControl('Remove a baluster');

  expect(screen.getByText('FAIL')).toBeOnTheScreen();
  expect(screen.getByText('Gap exceeds 4" by 5/8"')).toBeOnTheScreen();
});

test('acceptance check 4: a baluster wider than the run gives an error and no marks', async () => {
  await enterRun('2', '3');

  expect(screen.getByRole('alert')).toHaveTextContent(/Balusters do not fit/);
  expect(screen.queryByText('Tape marks')).toBeNull();
  expect(screen.queryByText('PASS')).toBeNull();
});

test('acceptance check 5: a 7 1/2 on 10 stair is 36.9° and uses the effective width', async () => {
  await enterRun('72', '1.5');

  await selectOption('Stair rake');
  await enterText('Rise', '7.5');
  await enterText('Tread', '10');

  expect(screen.getByLabelText('Angle')).toHaveDisplayValue('36.9°');
  expect(screen.getByLabelText('Balusters: 10')).toBeOnTheScreen();
  expect(screen.getByText('Gap 4 13/16" · on center 6 11/16"')).toBeOnTheScreen();
});
