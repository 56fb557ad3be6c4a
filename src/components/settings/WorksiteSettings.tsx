import { useWorksiteDefault } from '@/hooks/useWorksiteDefault';
import { useWorksite } from '@/providers/WorksiteProvider';

import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

export function WorksiteSettings() {
  const { isWorksiteOn, setWorksiteOn } = useWorksite();
  const { isWorksiteDefault, saveWorksiteDefault } = useWorksiteDefault();

  return (
    <ListGroup title="On site">
      <SwitchRow
        icon="sunny-outline"
        title="Worksite Mode"
        detail="Bright, large type, screen stays on"
        value={isWorksiteOn}
        onChange={setWorksiteOn}
      />
      <SwitchRow
        icon="power-outline"
        title="Start in Worksite Mode"
        value={isWorksiteDefault}
        onChange={saveWorksiteDefault}
      />
    </ListGroup>
  );
}
