import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/createStylesHook';
import { SPACING } from '@/lib/theme/metrics';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Needs only the theme, so it can render without the navigator and the app's data. */
export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="construct-outline" title={title} message={message}>
          <Button label="Retry" icon="refresh" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SPACING.lg },
}));
