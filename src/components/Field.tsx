import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radius, size, space, tones, type } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Line, Stack } from './Stack';
import { Txt } from './Txt';
import { useAnnounce } from './useAnnounce';

interface Props extends TextInputProps {
  label: string;
  /** For a field that a heading or its placeholder already names. */
  labelHidden?: boolean;
  error?: string | null;
  round?: boolean;
  icon?: IconName;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export const Complaint = ({ text }: { text: string }) => {
  useAnnounce(text);
  return (
    <Line gap="xs" role="alert" style={styles.complaint}>
      <Icon name="alert-circle-outline" size={16} color={tones.bad.ink} />
      <Txt kind="second" color={tones.bad.ink}>
        {text}
      </Txt>
    </Line>
  );
};

export const Field = ({
  label,
  labelHidden,
  error,
  round,
  icon,
  accessory,
  style,
  ...input
}: Props) => {
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="xs">
      {!labelHidden && (
        <Txt kind="label" aria-hidden>
          {label}
        </Txt>
      )}
      <Line
        gap="xs"
        style={[
          styles.box,
          round && styles.round,
          focused && styles.focused,
          !!error && styles.wrong,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.second}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, style]}
        />
        {accessory}
      </Line>
      {!!error && <Complaint text={error} />}
    </Stack>
  );
};

const styles = StyleSheet.create({
  complaint: { width: '100%' },
  box: {
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  round: { borderRadius: size.button / 2 },
  focused: { borderColor: colors.primary },
  wrong: { borderColor: tones.bad.ink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 2,
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.md,
    fontSize: type.body.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
