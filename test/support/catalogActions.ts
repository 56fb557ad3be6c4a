import { screen } from '@testing-library/react-native';

import { pressControl } from './userActions';

export async function saveAndRecalculate(saveLabel) {
  await pressControl(saveLabel);
  await pressControl('Save and recalculate');
  await screen.findByText(/^Saved/);
}
