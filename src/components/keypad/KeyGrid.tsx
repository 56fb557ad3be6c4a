import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useKeyHeights } from '@/hooks/useKeyHeights';
import { useSettings } from '@/hooks/useSettings';
import type { KeypadKey, UnitSymbol } from '@/lib/keypad/applyKey';
import { SPACING } from '@/lib/theme/metrics';
import { useKeypadStore } from '@/providers/KeypadProvider';

import { Key } from './Key';

const LOWER_FRACTIONS = ['1/16', '1/8', '3/16', '1/4', '5/16', '3/8', '7/16', '1/2'];
const UPPER_FRACTIONS = ['9/16', '5/8', '11/16', '3/4', '13/16', '7/8', '15/16'];
const METRIC_UNITS = ['mm', 'cm', 'm'] as const;

export const KeyGrid = memo(function KeyGrid({ hasFooter }: { hasFooter: boolean }) {
  const store = useKeypadStore();
  const mode = useStore(store, (state) => state.target?.mode ?? 'length');
  const activateNextField = useStore(store, (state) => state.activateNextField);
  const { units } = useSettings();
  const { keyHeight, fractionKeyHeight } = useKeyHeights(hasFooter);
  const rowStyle = [styles.row, { height: keyHeight }];
  const fractionRowStyle = [styles.row, { height: fractionKeyHeight }];

  const pressKey = (key: KeypadKey) => store.getState().target?.pressKey(key);

  const renderDigit = (digit: string) => (
    <Key
      key={digit}
      look="digit"
      label={digit}
      onPress={() => pressKey({ kind: 'digit', digit })}
    />
  );
  const renderFraction = (fraction: string) => (
    <Key
      key={fraction}
      look={fraction.endsWith('/16') ? 'fraction' : 'eighth'}
      label={fraction}
      onPress={() => pressKey({ kind: 'fraction', fraction })}
    />
  );
  const renderUnit = (symbol: UnitSymbol, label: string, look: 'eighth' | 'unit' | 'function') => (
    <Key
      key={label}
      look={look}
      label={label}
      isDisabled={mode !== 'length'}
      onPress={() => pressKey({ kind: 'unit', symbol })}
    />
  );

  return (
    <View style={styles.grid}>
      {mode === 'length' && units === 'imperial' && (
        <>
          <View style={fractionRowStyle}>{LOWER_FRACTIONS.map(renderFraction)}</View>
          <View style={fractionRowStyle}>
            {UPPER_FRACTIONS.map(renderFraction)}
            {renderUnit('mm', 'mm', 'eighth')}
          </View>
        </>
      )}
      {mode === 'length' && units === 'metric' && (
        <View style={rowStyle}>{METRIC_UNITS.map((unit) => renderUnit(unit, unit, 'unit'))}</View>
      )}
      <View style={rowStyle}>
        {['7', '8', '9'].map(renderDigit)}
        <Key
          look="function"
          label="Backspace"
          icon="backspace-outline"
          onPress={() => pressKey({ kind: 'backspace' })}
        />
      </View>
      <View style={rowStyle}>
        {['4', '5', '6'].map(renderDigit)}
        {renderUnit("'", 'ft', 'function')}
      </View>
      <View style={rowStyle}>
        {['1', '2', '3'].map(renderDigit)}
        {renderUnit('"', 'in', 'function')}
      </View>
      <View style={rowStyle}>
        <Key
          look="digit"
          label="."
          isDisabled={mode === 'integer'}
          onPress={() => pressKey({ kind: 'point' })}
        />
        {renderDigit('0')}
        <Key look="function" label="Clear" onPress={() => pressKey({ kind: 'clear' })} />
        <Key look="next" label="Next" onPress={activateNextField} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs, padding: 5 },
  row: { flexDirection: 'row', gap: SPACING.xs },
});
