import { useQuery } from '@tanstack/react-query';

import { readPacketBranding } from '@/lib/pdf/readPacketBranding';

import { useStores } from './useStores';

export function useBranding() {
  const stores = useStores();
  return useQuery({ queryKey: ['packetBranding'], queryFn: () => readPacketBranding(stores) });
}
