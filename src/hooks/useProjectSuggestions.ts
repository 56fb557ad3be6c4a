import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listClientAddresses, listClientSuggestions } from '@/lib/database/clients';
import { useDatabase } from '@/providers/DatabaseProvider';

/** Earlier clients and this client's earlier addresses, without what is already typed. */
export function useProjectSuggestions(clientName: string, siteAddress: string) {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey: ['projectSuggestions', clientName, siteAddress],
    queryFn: async () => ({
      clientNames: await listClientSuggestions(database, clientName),
      siteAddresses: await listClientAddresses(database, clientName, siteAddress),
    }),
    placeholderData: keepPreviousData,
  });

  return {
    clientNames: data?.clientNames.filter((name) => name !== clientName.trim()) ?? [],
    siteAddresses: data?.siteAddresses.filter((address) => address !== siteAddress.trim()) ?? [],
  };
}
