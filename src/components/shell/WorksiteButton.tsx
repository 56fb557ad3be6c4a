import { useContentSize } from '@/hooks/useContentSize';
import { useWorksite } from '@/providers/WorksiteProvider';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** Toggles Worksite Mode from a header. */
export function WorksiteButton() {
  const { isWorksiteOn, setWorksiteOn } = useWorksite();
  const { isCompact } = useContentSize();
  const props = {
    icon: isWorksiteOn ? 'sunny' : 'sunny-outline',
    variant: isWorksiteOn ? 'primary' : 'secondary',
    accessibilityLabel: isWorksiteOn ? 'Turn off Worksite Mode' : 'Turn on Worksite Mode',
    onPress: () => setWorksiteOn(!isWorksiteOn),
  } as const;

  return isCompact ? (
    <IconButton {...props} />
  ) : (
    <Button label="Worksite" shape="pill" {...props} />
  );
}
