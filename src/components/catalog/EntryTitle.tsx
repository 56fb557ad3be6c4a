import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text';

export function EntryTitle({ name, detail }: { name: string; detail: string }) {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="title">
        {name}
      </Text>
      <Text color="mutedText">{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 2, paddingBottom: 2 } });
