import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { QUEUES, queuesOf, type QueueName } from '../domain/queues';
import { may } from '../domain/viewer';
import { useAccess } from '../hooks/useDesk';
import { BalanceScreen } from '../screens/balance/BalanceScreen';
import { BoardScreen } from '../screens/board/BoardScreen';
import { BookingsScreen } from '../screens/bookings/BookingsScreen';
import { FeedbackOwedScreen } from '../screens/feedback/FeedbackOwedScreen';
import { LessonsScreen } from '../screens/groups/LessonsScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { PaymentsScreen } from '../screens/payments/PaymentsScreen';
import { QueuesScreen } from '../screens/queues/QueuesScreen';
import { SessionsScreen } from '../screens/sessions/SessionsScreen';
import { UntakenScreen } from '../screens/sessions/UntakenScreen';
import { TicketsScreen } from '../screens/tickets/TicketsScreen';
import type { ListRoutes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<ListRoutes>();

const QUEUE_SCREENS: Record<QueueName, ComponentType> = {
  sessions: SessionsScreen,
  bookings: BookingsScreen,
  feedback: FeedbackOwedScreen,
  lessons: LessonsScreen,
  moderation: ModerationScreen,
  tickets: TicketsScreen,
  payments: PaymentsScreen,
};

const FIRST_SCREENS = { Board: BoardScreen, Queues: QueuesScreen };

const ListStack = ({ first }: { first: keyof typeof FIRST_SCREENS }) => {
  const access = useAccess();
  return (
    <Navigator screenOptions={{ headerShown: false }}>
      <Screen name={first} component={FIRST_SCREENS[first]} />
      {queuesOf(access).map(name => (
        <Screen
          key={name}
          name={QUEUES[name].route}
          component={QUEUE_SCREENS[name]}
        />
      ))}
      {may(access, 'attendance.mark') && (
        <Screen name="Untaken" component={UntakenScreen} />
      )}
      {may(access, 'balance.read') && (
        <Screen name="Balance" component={BalanceScreen} />
      )}
    </Navigator>
  );
};

export const BoardStack = () => <ListStack first="Board" />;

export const QueuesStack = () => <ListStack first="Queues" />;
