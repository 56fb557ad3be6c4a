import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function DisclaimerPoints() {
  return (
    <ListGroup>
      <ListRow
        icon="construct-outline"
        title="Evenrail is a layout aid"
        detail="It does not make stamped construction drawings."
      />
      <ListRow
        icon="resize-outline"
        title="Verify on site"
        detail="Check every measurement, and the code edition your jurisdiction has adopted."
      />
      <ListRow
        icon="lock-closed-outline"
        title="Your jobs stay on this phone"
        detail="No account, no cloud, no analytics."
      />
    </ListGroup>
  );
}
