import { StyleSheet, View } from 'react-native';

import { RecordTitle } from '../ui/RecordTitle';
import { Text } from '../ui/Text';

export function EntryTitle({ name, detail }: { name: string; detail: string }) {
  return (
    <View style={styles.container}>
      <RecordTitle>{name}</RecordTitle>
      <Text color="mutedText">{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 2, paddingBottom: 2 } });
