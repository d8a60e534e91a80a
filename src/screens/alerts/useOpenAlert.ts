import { useNavigation } from '@react-navigation/native';
import { ALERTS, QUEUES } from '../../domain/queues';
import type { StaffAlert } from '../../domain/rows';
import { may } from '../../domain/viewer';
import { useAccess } from '../../hooks/useDesk';

const ROUTES = {
  booking: 'Booking',
  moderation: 'Review',
  ticket: 'Ticket',
  feedback: 'Feedback',
  room: 'Session',
} as const;

/** Opens the item that an alert is about. Its screen says who handled it, if someone has. */
export const useOpenAlert = () => {
  const navigation = useNavigation();
  const access = useAccess();
  return ({ kind, itemId: id }: Pick<StaffAlert, 'kind' | 'itemId'>) => {
    if (!may(access, QUEUES[ALERTS[kind].queue].permission)) {
      return;
    }
    if (kind === 'payment') {
      navigation.navigate(
        'Tabs',
        {
          screen: 'QueuesTab',
          params: {
            screen: 'Payments',
            params: { id, open: true },
            initial: false,
          },
        },
        { pop: true },
      );
    } else {
      navigation.navigate(ROUTES[kind], { id });
    }
  };
};
