import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/lib/theme/metrics';
import { type Dialog, useDialogStore } from '@/providers/DialogProvider';

import { Button } from './Button';
import { ChoiceRow } from './ChoiceRow';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Renders the first request of `useDialogs`. */
export function DialogHost() {
  const store = useDialogStore();
  const dialog = useStore(store, (state) => state.dialogs[0]);
  if (!dialog) return null;

  const dequeueDialog = () => store.setState(({ dialogs }) => ({ dialogs: dialogs.slice(1) }));
  return <DialogSheet key={dialog.title} dialog={dialog} onClosed={dequeueDialog} />;
}

function DialogSheet({ dialog, onClosed }: { dialog: Dialog; onClosed: () => void }) {
  const [answer, setAnswer] = useState<{ runAction?: () => void } | null>(null);
  const closeWith = (runAction?: () => void) => setAnswer((current) => current ?? { runAction });
  const cancelDialog = () =>
    closeWith(dialog.kind === 'confirmation' ? () => dialog.resolve(false) : undefined);

  const sheetProps = {
    isOpen: answer === null,
    onRequestClose: cancelDialog,
    onClosed: () => {
      onClosed();
      answer?.runAction?.();
    },
  };

  if (dialog.kind === 'menu') {
    return (
      <Sheet {...sheetProps} title={dialog.title}>
        <ListGroup>
          {dialog.items.map(({ label, onSelect, isSelected, ...look }) => {
            const rowProps = { ...look, title: label, onPress: () => closeWith(onSelect) };
            return isSelected === undefined ? (
              <ListRow key={label} {...rowProps} trailing={null} />
            ) : (
              <ChoiceRow key={label} {...rowProps} isSelected={isSelected} />
            );
          })}
        </ListGroup>
      </Sheet>
    );
  }

  const buttons =
    dialog.kind === 'message' ? (
      <Button label="OK" onPress={cancelDialog} />
    ) : (
      <>
        <Button
          label={dialog.confirmLabel}
          variant={dialog.isDestructive ? 'destructive' : 'primary'}
          onPress={() => closeWith(() => dialog.resolve(true))}
        />
        <Button label={dialog.cancelLabel ?? 'Cancel'} variant="secondary" onPress={cancelDialog} />
      </>
    );

  return (
    <Sheet {...sheetProps} footer={buttons}>
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {dialog.title}
        </Text>
        {dialog.message !== undefined && <Text color="mutedText">{dialog.message}</Text>}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.sm, padding: SPACING.xs } });
