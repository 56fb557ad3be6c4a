import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadingState() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading" color={colors.mutedText} style={styles.indicator} />
  );
}

export function ReadErrorState({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState icon="alert" title="Could not load this" message="Nothing was changed. Try again.">
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, minHeight: 120 } });
