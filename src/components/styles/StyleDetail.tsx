import { useRouter } from 'expo-router';

import { useContentSize } from '@/hooks/useContentSize';
import { useQuickCalc } from '@/hooks/useQuickCalc';
import { useSettings } from '@/hooks/useSettings';
import type { BalusterStyle } from '@/lib/catalog/types';
import {
  describeStyleFigures,
  MATERIAL_LABELS,
  PROFILE_LABELS,
} from '@/lib/messages/describeStyle';

import { DeleteEntryRow } from '../catalog/DeleteEntryRow';
import { EntryTitle } from '../catalog/EntryTitle';
import { FigureCard } from '../catalog/FigureCard';
import { UsageSummary } from '../catalog/UsageSummary';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StyleProfile } from './StyleProfile';

const PROFILE_HEIGHTS = { regular: 190, short: 120 };

export function StyleDetail({ style }: { style: BalusterStyle }) {
  const router = useRouter();
  const { units } = useSettings();
  const { applyChanges } = useQuickCalc();
  const { isShort } = useContentSize();
  const { id, name, builtIn } = style;
  const detail = [
    MATERIAL_LABELS[style.material],
    PROFILE_LABELS[style.profile],
    builtIn ? 'Built in' : 'Custom',
  ].join(' · ');

  const openEditor = (params: { styleId: string } | { sourceId: string }) =>
    router.navigate({ pathname: '/edit/style', params });

  function openInQuickCalc() {
    applyChanges({ styleId: id });
    router.dismissTo('/');
  }

  const header = (
    <ScreenHeader exit="back">
      {!builtIn && (
        <IconButton
          icon="create-outline"
          accessibilityLabel="Edit style"
          onPress={() => openEditor({ styleId: id })}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen
      presentation="stack"
      header={header}
      footer={
        <Button label="Use in Quick Calc" icon="calculator-outline" onPress={openInQuickCalc} />
      }
    >
      <EntryTitle name={name} detail={detail} />
      <FigureCard figures={describeStyleFigures(style, units)}>
        <StyleProfile style={style} height={PROFILE_HEIGHTS[isShort ? 'short' : 'regular']} />
      </FigureCard>
      {builtIn && (
        <Notice tone="warning">
          These are typical sizes. Measure your stock, and start a custom style if it differs.
        </Notice>
      )}
      <ListGroup>
        <ListRow
          icon="copy-outline"
          title="Start a custom style from this"
          onPress={() => openEditor({ sourceId: id })}
        />
        {!builtIn && (
          <DeleteEntryRow
            recordType="style"
            id={id}
            name={name}
            consequence="If Quick Calc has this style, it keeps the size as a custom width."
          />
        )}
      </ListGroup>
      {!builtIn && <UsageSummary recordType="style" id={id} />}
    </Screen>
  );
}
