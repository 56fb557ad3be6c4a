import { screen } from '@testing-library/react-native';

import { renderProject } from '../../support/jobBookActions';
import { advanceTime, pressControl, pressKeys } from '../../support/userActions';

test('opening another screen does not restart the timeout of a toast', async () => {
  await renderProject();
  await pressControl('Add section');
  await screen.findByLabelText('Label');
  await pressKeys('7', '2');
  await pressControl('Save');
  await advanceTime(1500);
  await pressControl('Back');
  expect(screen.getByText(/^Saved “/)).toBeOnTheScreen();

  await advanceTime(1500);

  expect(screen.queryByText(/^Saved “/)).toBeNull();
});
