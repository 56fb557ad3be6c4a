import type { LayoutEditor } from '@/hooks/useLayoutEditor';
import { useSettings } from '@/hooks/useSettings';
import { DEFAULT_NOSING_MM } from '@/lib/layout/limits';
import { formatExactLength } from '@/lib/length/formatLength';

import { LengthField } from '../keypad/LengthField';
import { getLengthFieldProps } from './fieldProps';

export function NosingField({ editor, hint }: { editor: LayoutEditor; hint?: string }) {
  const { units } = useSettings();
  return (
    <LengthField
      label="Nosing"
      placeholder={formatExactLength(DEFAULT_NOSING_MM, units)}
      hint={hint}
      {...getLengthFieldProps(editor, 'nosing')}
    />
  );
}
