import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listClientAddresses, listClientSuggestions } from '@/lib/database/clients';
import { useDatabase } from '@/providers/DatabaseProvider';

function getVisibleSuggestions(suggestions: string[], typedText: string): string[] {
  return suggestions.includes(typedText) ? [] : suggestions;
}

/** Earlier clients and this client's earlier addresses. Choosing one hides the rest. */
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
    clientNames: getVisibleSuggestions(data?.clientNames ?? [], clientName),
    siteAddresses: getVisibleSuggestions(data?.siteAddresses ?? [], siteAddress),
  };
}
