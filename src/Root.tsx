import { ExpoRoot } from 'expo-router';

import type { Services } from '@/providers/services/types';
import { ServicesProvider } from '@/providers/ServicesProvider';

const routes = require.context('./app');

export function Root({ services }: { services: Services }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
