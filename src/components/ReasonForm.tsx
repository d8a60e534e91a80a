import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../domain/limits';
import { Button } from './Button';
import { Chip } from './Chip';
import { Field } from './Field';
import { Line } from './Stack';
import { StyleSheet } from 'react-native';

/** Typed reasons by item. Held outside a sheet, they outlive its closing. */
export const useReason = (itemId = '') => {
  const [typed, setTyped] = useState(new Map<string, string>());
  return {
    text: typed.get(itemId) ?? '',
    setText: (text: string) => setTyped(new Map(typed).set(itemId, text)),
  };
};

interface Props {
  reason: ReturnType<typeof useReason>;
  /** Common reasons, one tap each. */
  suggestions: string[];
  optional?: boolean;
  submitLabel: string;
  busy: boolean;
  onSubmit: (reason: string) => void;
  onCancel: () => void;
}

export const ReasonForm = ({
  reason: { text, setText },
  suggestions,
  optional,
  submitLabel,
  busy,
  onSubmit,
  onCancel,
}: Props) => {
  const { t } = useTranslation();
  const [tried, setTried] = useState(false);
  const reason = text.trim();
  const tooShort =
    !optional &&
    reason.length < LIMITS.reasonMin &&
    t('form.tooShort', { count: LIMITS.reasonMin });
  const tooLong =
    reason.length > LIMITS.reason &&
    t('form.tooLong', { limit: LIMITS.reason });
  const label = t(optional ? 'form.reasonOptional' : 'form.reason');

  const submit = () => {
    setTried(true);
    if (!tooShort && !tooLong) {
      onSubmit(reason);
    }
  };

  return (
    <>
      <Line wrap gap="xs">
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() =>
              setText(
                suggestions.includes(reason)
                  ? suggestion
                  : `${reason} ${suggestion}`.trim(),
              )
            }
          />
        ))}
      </Line>
      <Field
        multiline
        labelHidden
        label={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        error={tooLong || (tried && tooShort) || null}
        style={styles.field}
      />
      <Line wrap>
        <Button
          inRow
          look="soft"
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <Button
          inRow
          look="danger"
          label={submitLabel}
          busy={busy}
          onPress={submit}
        />
      </Line>
    </>
  );
};

const styles = StyleSheet.create({ field: { minHeight: 76, maxHeight: 140 } });
