import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import { newOperationId } from '../../api/callables';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Dock } from '../../components/Dock';
import { Field } from '../../components/Field';
import { CircleIconButton } from '../../components/CircleIconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Line, Stack } from '../../components/Stack';
import { LIMITS } from '../../domain/limits';
import type { Ticket } from '../../domain/rows';
import { useDecision } from '../../hooks/useDecision';
import { useDraft } from '../../hooks/useDraft';
import { useFormats } from '../../hooks/useFormats';
import { useLeave } from '../../hooks/useLeave';

/** Reply and Close, for whoever may do either. */
export const Composer = ({ ticket }: { ticket: Ticket }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const replying = useDecision('replyToTicket');
  const closing = useDecision('closeTicket', useLeave());
  const [draft, changeDraft] = useDraft('reply', ticket.id);
  const [choosing, setChoosing] = useState(false);

  const reply = draft?.text.trim() ?? '';
  const tooLong = reply.length > LIMITS.reply;
  const write = (text: string) =>
    changeDraft(() => (text ? { text, operationId: newOperationId() } : null));

  const send = async () => {
    if (draft && reply && !tooLong) {
      const { operationId } = draft;
      if (
        (await replying.decide(ticket, { text: reply, operationId })) === 'done'
      ) {
        // What was typed while the reply was on its way stays.
        await changeDraft(latest => {
          const text = latest?.text.replace(draft.text, '').trimStart();
          return text ? { text, operationId: newOperationId() } : null;
        });
      }
    }
  };

  const closed = ticket.status === 'closed';
  // A draft stays in sight even if a colleague closed the ticket under it.
  const mayReply = replying.allowed && (!closed || !!draft);
  const mayClose = closing.allowed && !closed;
  if (!mayReply && !mayClose) {
    return null;
  }
  return (
    <Dock
      note={
        <Line spread wrap gap="xs">
          {mayReply && (
            <Chip
              icon="flash-outline"
              label={t('tickets.quick')}
              onPress={() => setChoosing(true)}
            />
          )}
          {mayClose && (
            <Chip
              icon={closing.pending.size > 0 ? 'sync' : 'check'}
              label={t('tickets.close')}
              onPress={() =>
                closing.decide(
                  ticket,
                  { seenMessages: ticket.messages.length },
                  t('tickets.closed'),
                )
              }
            />
          )}
        </Line>
      }
    >
      {mayReply && (
        <>
          <Stack grow>
            <Field
              round
              multiline
              labelHidden
              label={t('tickets.reply')}
              placeholder={t('tickets.reply')}
              value={draft?.text ?? ''}
              onChangeText={write}
              error={
                tooLong
                  ? t('form.tooLong', { limit: formats.number(LIMITS.reply) })
                  : null
              }
              style={draft ? styles.writing : styles.empty}
            />
          </Stack>
          <CircleIconButton
            look="main"
            icon="send"
            label={t('tickets.send')}
            busy={replying.pending.size > 0}
            onPress={send}
          />
        </>
      )}
      <Sheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('tickets.quick')}
      >
        <Card rows>
          {t('tickets.quickReplies', { returnObjects: true }).map(text => (
            <Row
              key={text}
              title={text}
              onPress={() => {
                void write(`${reply} ${text}`.trim());
                setChoosing(false);
              }}
            />
          ))}
        </Card>
      </Sheet>
    </Dock>
  );
};

const styles = StyleSheet.create({
  empty: { maxHeight: 48 * PixelRatio.getFontScale() },
  writing: { maxHeight: 130 },
});
