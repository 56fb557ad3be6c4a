import { StyleSheet, View } from 'react-native';

import { LengthText } from './LengthText';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  isAccented?: boolean;
  isCentered?: boolean;
}

/** A number over its label, on a result card. */
export function Figure({ label, value, isAccented = false, isCentered = false }: FigureProps) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={isCentered && styles.centered}>
      <LengthText variant="figureLarge" color={isAccented ? 'cardAccent' : 'cardText'}>
        {value}
      </LengthText>
      <Text variant="label" color="cardMutedText">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
