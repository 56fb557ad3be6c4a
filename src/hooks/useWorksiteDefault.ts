import { useQuery } from '@tanstack/react-query';

import { readWorksiteDefault, writeWorksiteDefault } from '@/lib/settings/worksiteDefault';
import { useServices } from '@/providers/ServicesProvider';

import { useWrite } from './useWrite';

/** Whether the app launches in Worksite Mode. Changing it leaves the current mode alone. */
export function useWorksiteDefault() {
  const { keyValueStore } = useServices();
  const { data } = useQuery({
    queryKey: ['worksiteDefault'],
    queryFn: () => readWorksiteDefault(keyValueStore),
  });
  const { runWrite } = useWrite((_database, isEnabled: boolean) =>
    writeWorksiteDefault(keyValueStore, isEnabled),
  );
  return { isWorksiteDefault: data === true, saveWorksiteDefault: runWrite };
}
