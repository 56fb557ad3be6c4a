import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';

import { readWorksiteDefault } from '@/lib/settings/worksiteDefault';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesProvider';

interface Worksite {
  /** False until the launch default has been read. */
  isLoaded: boolean;
  isWorksiteOn: boolean;
  setWorksiteOn: (isOn: boolean) => void;
}

const [WorksiteContext, useWorksite] = createRequiredContext<Worksite>('WorksiteProvider');

export { useWorksite };

export function WorksiteProvider({ children }: PropsWithChildren) {
  const { keyValueStore } = useServices();
  const [isOn, setWorksiteOn] = useState<boolean | null>(null);

  useEffect(() => {
    // An unreadable default must not lock the user out of the job book.
    void readWorksiteDefault(keyValueStore)
      .catch(() => null)
      .then((isDefault) => setWorksiteOn(isDefault ?? false));
  }, [keyValueStore]);

  const value = useMemo(
    () => ({ isLoaded: isOn !== null, isWorksiteOn: isOn === true, setWorksiteOn }),
    [isOn],
  );
  return <WorksiteContext value={value}>{children}</WorksiteContext>;
}
