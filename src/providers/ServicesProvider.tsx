import type { PropsWithChildren } from 'react';

import { createRequiredContext } from './createRequiredContext';
import type { Services } from './services/types';

const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesProvider');

export { useServices };

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
