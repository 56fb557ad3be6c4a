import { screen } from '@testing-library/react-native';

import { createFakeServices } from './fakeServices';
import { pressControl } from './userActions';

export function createMetricServices() {
  return createFakeServices({ getRegion: () => ({ regionCode: 'AU', isMetric: true }) });
}

export async function saveAndRecalculate(saveLabel) {
  await pressControl(saveLabel);
  await pressControl('Save and recalculate');
  await screen.findByText(/^Saved/);
}
