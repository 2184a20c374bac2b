import { LIMITS } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, radii, sizes, space } from '@/constants/theme';

const DIGITS = LIMITS.signInCodeDigits;
const PLACES = Array.from({ length: DIGITS }, (_, place) => place);

interface Props {
  label: string;
  value: string;
  onChange(digits: string): void;
}

function readDigits(text: string, before: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  // A whole code that is pasted behind a few typed digits replaces them.
  const added = text.startsWith(before) ? digits.slice(before.length) : digits;
  return (added.length >= DIGITS ? added : digits).slice(0, DIGITS);
}

/** Six boxes under one unseen field, which takes typing, paste and autofill. */
export function DigitBoxes({ label, value, onChange }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {PLACES.map((place) => (
        <View
          key={place}
          aria-hidden
          style={[
            styles.box,
            place <= value.length && styles.reached,
            place === DIGITS / 2 && styles.secondHalf,
          ]}
        >
          {value[place] ? <Text variant="title">{value[place]}</Text> : <View style={styles.dot} />}
        </View>
      ))}
      <TextInput
        aria-label={label}
        value={value}
        // No maxLength: it would cut a pasted "123 456" short before the space is dropped.
        onChangeText={(text) => onChange(readDigits(text, value))}
        autoFocus
        // Not caretHidden, with which Android offers no Paste.
        cursorColor="transparent"
        selectionColor="transparent"
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.unseen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginVertical: space.sm },
  box: {
    flex: 1,
    minHeight: sizes.control + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  reached: { borderColor: colors.primary, backgroundColor: colors.page },
  secondHalf: { marginLeft: space.md },
  dot: { width: 6, height: 6, borderRadius: radii.round, backgroundColor: colors.fieldBorder },
  // iOS passes no touches to a view that is any fainter, and then offers no Paste.
  unseen: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.page },
});
