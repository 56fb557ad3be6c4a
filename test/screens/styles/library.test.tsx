import { screen } from '@testing-library/react-native';

import { BUILT_IN_STYLES } from '@/lib/catalog/builtInCatalog';
import { readCatalog } from '@/lib/database/catalog';
import { createStyle } from '@/lib/database/customStyles';

import { createMetricServices } from '../../support/fakeServices';
import { buildStyle } from '../../support/jobBuilders';
import { openStores } from '../../support/openStores';
import { renderApp } from '../../support/renderApp';
import {
  enterText,
  focusField,
  pressControl,
  pressKeys,
  selectOption,
} from '../../support/userActions';

async function openScreen(initialUrl, initialServices) {
  const { services, database } = await openStores(initialServices);
  await renderApp({ services, initialUrl });
  return {
    readCustomStyles: async () =>
      (await readCatalog(database)).styles.filter((style) => !style.builtIn),
  };
}

describe('the Styles tab', () => {
  test('lists every built-in style', async () => {
    await openScreen('/styles');

    for (const { name } of BUILT_IN_STYLES) expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('shows only the styles that match the search', async () => {
    await openScreen('/styles');

    await enterText('Search styles', 'IRON 1/2');

    expect(screen.getByText('Iron square 1/2"')).toBeOnTheScreen();
    expect(screen.queryByText('Iron round 5/8"')).toBeNull();
  });

  test('offers a custom style when nothing matches', async () => {
    await openScreen('/styles');
    await enterText('Search styles', 'bamboo');
    expect(screen.getByText('No styles match')).toBeOnTheScreen();

    await pressControl('Add a custom style');

    expect(screen.getByLabelText('Style name')).toBeOnTheScreen();
  });
});

describe('a built-in style', () => {
  test('shows its sizes', async () => {
    await openScreen('/styles');

    await pressControl(/Turned pin-top 1 1\/4"/);

    expect(screen.getByLabelText('Width: 1 1/4"')).toBeOnTheScreen();
    expect(screen.getByLabelText('Narrowest width: 5/8"')).toBeOnTheScreen();
    expect(screen.getByLabelText('Default length: 36"')).toBeOnTheScreen();
  });

  test('cannot be edited or deleted', async () => {
    await openScreen('/styles/iron-square-1-2');

    expect(screen.getByText('Iron · Square · Built in')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  test('can be used in Quick Calc', async () => {
    await openScreen('/styles');
    await pressControl(/Iron square 1\/2"/);

    await pressControl('Use in Quick Calc');
    await enterText('Run length', '72');

    expect(screen.getByLabelText('Balusters: 16')).toBeOnTheScreen();
  });

  test('starts a custom style whose unedited sizes are exact in other units', async () => {
    const { readCustomStyles } = await openScreen(
      '/styles/iron-hammered-9-16',
      createMetricServices(),
    );
    await pressControl(/Start a custom style/);
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('14.29 mm');

    await pressControl('Save style');

    expect(await readCustomStyles()).toMatchObject([
      { name: 'Iron hammered (copy)', widthMm: 14.2875, narrowestWidthMm: 12.7 },
    ]);
  });
});

test('an unknown style is reported as not found', async () => {
  await openScreen('/styles/missing');

  expect(await screen.findByText('Style not found')).toBeOnTheScreen();
});

describe('the style editor', () => {
  test('saves a style entered on the keypad, and opens it', async () => {
    await openScreen('/edit/style');
    await enterText('Style name', 'Shop flat bar');
    await selectOption('Steel');
    await selectOption('Flat');
    await focusField('Width');
    await pressKeys('1', '1/4', 'Next', 'Next', '3/8', 'Next', '3', '4');

    await pressControl('Save style');

    expect(screen.getByText('Steel · Flat · Custom')).toBeOnTheScreen();
    expect(screen.getByLabelText('Width: 1 1/4"')).toBeOnTheScreen();
    expect(screen.getByLabelText('Depth: 3/8"')).toBeOnTheScreen();
    expect(screen.getByLabelText('Default length: 34"')).toBeOnTheScreen();
  });

  test('draws the profile while a metric width is typed', async () => {
    await openScreen('/edit/style', createMetricServices());

    await enterText('Width', '42');

    expect(
      screen.getByLabelText('Profile drawing: Square · 42 × 42 mm · 900 mm long'),
    ).toBeOnTheScreen();
  });

  test('names what is missing, and saves nothing', async () => {
    const { readCustomStyles } = await openScreen('/edit/style');

    await pressControl('Save style');

    expect(screen.getByText('Style name is required')).toBeOnTheScreen();
    expect(screen.getByText('Enter a size')).toBeOnTheScreen();
    expect(await readCustomStyles()).toEqual([]);
  });

  test('clears the narrowest width error once the width allows it', async () => {
    await openScreen('/edit/style');
    await enterText('Width', '1');
    await enterText('Narrowest width', '1 1/4');
    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be more than the width/);

    await enterText('Width', '2');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('asks before discarding an edit', async () => {
    await openScreen('/styles');
    await pressControl('New style');
    await enterText('Style name', 'Shop oak');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Style name')).toHaveDisplayValue('Shop oak');
  });

  test('keeps the form when the disk is full', async () => {
    const { services, database } = await openStores();
    const { id } = await createStyle(database, buildStyle());
    await renderApp({ services, initialUrl: `/edit/style?styleId=${id}` });
    await enterText('Style name', 'Shop oak');
    jest
      .spyOn(await services.openDatabase(), 'runAsync')
      .mockRejectedValue(new Error('database or disk is full'));

    await pressControl('Save style');

    expect(screen.getByText('Could not save — free up space')).toBeOnTheScreen();
    await pressControl('OK');
    expect(screen.getByLabelText('Style name')).toHaveDisplayValue('Shop oak');
  });
});
