import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import type { Ticket } from '../../domain/rows';
import { useDecision } from '../../hooks/useDecision';
import { useLeave } from '../../hooks/useLeave';
import type { Reply } from './useReply';

/** Closes `ticket`. A closed ticket accepts no reply, so an unsent one is confirmed first. */
export const CloseTicketChip = ({
  ticket,
  reply,
}: {
  ticket: Ticket;
  reply: Reply;
}) => {
  const { t } = useTranslation();
  const { decide, pending } = useDecision('closeTicket', useLeave());
  const [isConfirming, setIsConfirming] = useState(false);
  const messageCount = ticket.messages.length;
  const hasUnsentReply = reply.allowed && reply.text.trim() !== '';

  const closeTicket = async (seenMessages: number) => {
    setIsConfirming(false);
    const outcome = await decide(ticket, { seenMessages }, t('tickets.closed'));
    if (outcome === 'done') {
      await reply.setText('');
    }
  };
  const sendAndClose = async () => {
    setIsConfirming(false);
    if (await reply.sendReply()) {
      await closeTicket(messageCount + 1);
    }
  };

  return (
    <>
      <Chip
        icon={pending.size > 0 ? 'sync' : 'check'}
        label={t('tickets.close')}
        onPress={() =>
          hasUnsentReply ? setIsConfirming(true) : closeTicket(messageCount)
        }
      />
      <Sheet
        open={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('tickets.unsentReply')}
        subtitle={reply.text}
      >
        <Button label={t('tickets.sendAndClose')} onPress={sendAndClose} />
        <Button
          look="softDanger"
          label={t('tickets.closeWithoutSending')}
          onPress={() => closeTicket(messageCount)}
        />
        <Button
          look="link"
          label={t('common.cancel')}
          onPress={() => setIsConfirming(false)}
        />
      </Sheet>
    </>
  );
};
