import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Badge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { RowCard } from '../../components/Row';
import { Scroll } from '../../components/Scroll';
import { Standing, Verdict } from '../../components/Standing';
import type { Ticket } from '../../domain/rows';
import { useAccess } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { briefName, dotted } from '../../utils/names';
import { Bubble } from './Bubble';

export const Thread = ({ ticket }: { ticket: Ticket }) => {
  const { t } = useTranslation();
  const { userId } = useAccess();
  const { messages, studentId } = ticket;
  const { booking, authors, branchId } = ticket.derived;
  const clock = useFormats().at(branchId);
  const scroller = useRef<ScrollView>(null);
  const showLatest = () => scroller.current?.scrollToEnd({ animated: false });
  const days = messages.map(({ at }) => clock.day(at));

  return (
    <Scroll
      ref={scroller}
      onContentSizeChange={showLatest}
      onLayout={showLatest}
    >
      {booking && (
        <RowCard
          leading={<Badge icon="calendar-clock" />}
          title={dotted(t('bookings.one'), booking.slot.groupName)}
          detail={dotted(clock.dayTime(booking.slot.startsAt), booking.reason)}
          trailing={<Standing status={booking.status} />}
        />
      )}
      {booking?.slot.cancelled && (
        <Notice
          tone="bad"
          icon="calendar-remove"
          text={t('failure.session-cancelled')}
        />
      )}
      {messages.map(({ authorId, text, at }, index) => (
        <Fragment key={index}>
          {days[index] !== days[index - 1] && (
            <View style={styles.day}>
              <Pill label={clock.day(at)} />
            </View>
          )}
          <Bubble
            text={text}
            fromStaff={authorId !== studentId}
            caption={dotted(
              authorId === userId
                ? t('tickets.you')
                : briefName(authors[authorId] ?? null),
              clock.time(at),
            )}
          />
        </Fragment>
      ))}
      {ticket.status === 'closed' && <Verdict item={ticket} />}
    </Scroll>
  );
};

const styles = StyleSheet.create({ day: { alignSelf: 'center' } });
