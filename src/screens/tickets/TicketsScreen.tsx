import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Monogram } from '../../components/Badge';
import { ChipChoice } from '../../components/Chip';
import { Pill } from '../../components/Pill';
import { RowCard } from '../../components/Row';
import { TICKET_STATUSES } from '../../domain/documents';
import { ticketsIn } from '../../domain/lists';
import type { Ticket } from '../../domain/rows';
import { useTotal } from '../../hooks/useCounts';
import { useBranchNames } from '../../hooks/useDesk';
import { useDraft } from '../../hooks/useDraft';
import { useFormats } from '../../hooks/useFormats';
import { useBranchList } from '../../hooks/useList';
import { ListPage } from '../shared/ListPage';

const TicketCard = memo(
  ({ ticket: { id, status, messages, derived } }: { ticket: Ticket }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formats = useFormats();
    const [draft] = useDraft('reply', id);
    const open = status === 'open';
    return (
      <RowCard
        leading={<Monogram name={derived.student.fullName} />}
        label={useBranchNames().onRow(derived.branchId) || undefined}
        title={derived.student.fullName}
        detail={
          draft
            ? t('tickets.draft', { text: draft.text })
            : messages.at(-1)?.text
        }
        detailLines={2}
        trailing={
          <Pill
            tone={open ? 'warn' : 'plain'}
            label={formats.since(
              open ? derived.waitingSince : derived.lastMessageAt,
            )}
          />
        }
        onPress={() => navigation.navigate('Ticket', { id })}
      />
    );
  },
);

export const TicketsScreen = () => {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Ticket['status']>('open');
  const list = useBranchList(viewer => ticketsIn(viewer, status));
  const total = useTotal('tickets', list);
  return (
    <ListPage
      title={t('queue.tickets')}
      subtitle={
        status === 'open' && total > 0
          ? t('tickets.waiting', { n: total })
          : undefined
      }
      list={list}
      chips={
        <ChipChoice
          label={t('common.show')}
          options={TICKET_STATUSES}
          labelOf={option => t(`tickets.tab.${option}`)}
          value={status}
          onChange={setStatus}
        />
      }
      renderRow={ticket => <TicketCard ticket={ticket} />}
      empty={{
        icon: 'message-check-outline',
        tone: 'good',
        title: t(`tickets.empty.${status}`),
        hint: t('tickets.emptyHint'),
      }}
    />
  );
};
