import { useTranslation } from 'react-i18next';
import { dial } from '../../components/dial';
import { NoItemPage, type ItemScreenProps } from '../../components/NoItem';
import { Page } from '../../components/Page';
import { CircleIconButton } from '../../components/CircleIconButton';
import { SECOND } from '../../domain/time';
import { useFormats } from '../../hooks/useFormats';
import { useSeen } from '../../hooks/useInbox';
import { useRow } from '../../hooks/useRow';
import { dotted } from '../../utils/names';
import { Composer } from './Composer';
import { Thread } from './Thread';

/** Leaves a weak signal time to show a new message within ten seconds. */
const POLL_INTERVAL = 7 * SECOND;

export const TicketScreen = ({
  route: {
    params: { id },
  },
}: ItemScreenProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { row: ticket, load } = useRow('tickets', id, {
    refetchInterval: POLL_INTERVAL,
  });
  useSeen('ticket', id);

  if (!ticket) {
    return (
      <NoItemPage title={t('tickets.one')} gone={ticket === null} load={load} />
    );
  }
  const { student, waitingSince } = ticket.derived;
  return (
    <Page
      title={student.fullName}
      subtitle={dotted(
        t(`status.${ticket.status}`),
        ticket.status === 'open' &&
          t('tickets.waitingFor', { span: formats.since(waitingSince) }),
      )}
      action={
        <CircleIconButton
          icon="phone-outline"
          label={t('common.call')}
          onPress={() => dial(student.phone)}
        />
      }
      load={load}
      dock={<Composer ticket={ticket} />}
    >
      <Thread ticket={ticket} />
    </Page>
  );
};
