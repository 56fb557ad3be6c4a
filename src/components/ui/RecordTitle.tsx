import { useContentSize } from '@/hooks/useContentSize';

import { Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 40;

/** A name that the user typed, as the title of its screen. A long one is set smaller. */
export function RecordTitle({ children }: { children: string }) {
  const shortVariant = useContentSize().isCompact ? 'titleCompact' : 'title';
  return (
    <Text
      role="heading"
      variant={children.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : shortVariant}
    >
      {children}
    </Text>
  );
}
