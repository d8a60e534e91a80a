import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import { CircleIconButton } from '../../components/CircleIconButton';
import { Dock } from '../../components/Dock';
import { Field } from '../../components/Field';
import { Line, Stack } from '../../components/Stack';
import { LIMITS } from '../../domain/limits';
import type { Ticket } from '../../domain/rows';
import { useMay } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { CloseTicketChip } from './CloseTicketChip';
import { QuickRepliesChip } from './QuickRepliesChip';
import { useReply } from './useReply';

/** Reply and Close, for whoever may do either. */
export const Composer = ({ ticket }: { ticket: Ticket }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const reply = useReply(ticket);
  const isClosed = ticket.status === 'closed';
  // A draft stays visible even if a colleague has closed the ticket.
  const canReply = reply.allowed && (!isClosed || reply.text !== '');
  const canClose = useMay('ticket.close') && !isClosed;
  if (!canReply && !canClose) {
    return null;
  }
  const appendText = (text: string) =>
    reply.setText(`${reply.text.trim()} ${text}`.trim());

  return (
    <Dock
      note={
        <Line spread wrap gap="xs">
          {canReply && <QuickRepliesChip onSelect={appendText} />}
          {canClose && <CloseTicketChip ticket={ticket} reply={reply} />}
        </Line>
      }
    >
      {canReply && (
        <>
          <Stack grow>
            <Field
              round
              multiline
              labelHidden
              label={t('tickets.reply')}
              placeholder={t('tickets.reply')}
              value={reply.text}
              onChangeText={reply.setText}
              error={
                reply.isTooLong
                  ? t('form.tooLong', { limit: formats.number(LIMITS.reply) })
                  : null
              }
              style={reply.text ? styles.filled : styles.empty}
            />
          </Stack>
          <CircleIconButton
            look="main"
            icon="send"
            label={t('tickets.send')}
            busy={reply.isSending}
            onPress={reply.sendReply}
          />
        </>
      )}
    </Dock>
  );
};

const styles = StyleSheet.create({
  empty: { maxHeight: 48 * PixelRatio.getFontScale() },
  filled: { maxHeight: 130 },
});
