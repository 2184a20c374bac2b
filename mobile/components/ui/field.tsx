import { use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, fonts, radii, sizes, space, tones } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRuntime } from '@/store/runtime';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { InSheet } from './sheet';
import { Text } from './text';

interface Labelling {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: Labelling & { children: ReactNode }): ReactNode {
  useAnnouncement(error ? `${label}. ${error}` : null);
  const note = error ?? hint;
  return (
    <Column style={styles.labelled}>
      <Text variant="label">{label}</Text>
      {children}
      {note && (
        <Text
          variant="caption"
          ink={error ? 'danger' : 'neutral'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

interface FrameProps extends ViewProps {
  icon?: IconName;
  invalid?: boolean;
}

function Frame({ icon, invalid, style, children }: FrameProps): ReactNode {
  return (
    <Row gap="sm" style={[styles.frame, style, invalid && styles.invalid]}>
      {icon && <Icon name={icon} />}
      {children}
    </Row>
  );
}

/** The face of a field that opens a picker. */
export function PickerFace({ value, ...frame }: FrameProps & { value: string }): ReactNode {
  return (
    <Frame {...frame}>
      <Text style={styles.picked}>{value}</Text>
      <Icon name="expand" size={18} />
    </Frame>
  );
}

interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  invalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  invalid,
  trailing,
  style,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const { device } = useRuntime();
  const inSheet = use(InSheet);
  const Box: ComponentType<TextInputProps> = inSheet ? device.SheetTextInput : TextInput;
  return (
    <Frame icon={icon} invalid={invalid} style={focused && styles.focused}>
      <Box
        aria-label={label}
        maxFontSizeMultiplier={2}
        // A long text grows its field, which lets iOS scroll the screen to keep the caret in view.
        scrollEnabled={!props.multiline}
        placeholderTextColor={colors.textSoft}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
        // A sheet is still off the screen when its content mounts.
        autoFocus={props.autoFocus && !inSheet}
      />
      {trailing}
    </Frame>
  );
}

export type FieldProps = InputProps & Labelling;

export function Field({ hint, error, ...input }: FieldProps): ReactNode {
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <Input invalid={error !== undefined} {...input} />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: 6, marginBottom: space.xs },
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.page },
  invalid: { borderColor: tones.danger.ink },
  picked: { flex: 1, paddingVertical: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
});
