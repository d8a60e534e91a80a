import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { may } from '../domain/viewer';
import { useAccess } from '../hooks/useDesk';
import { UnsentScreen } from '../screens/account/UnsentScreen';
import { ArrivalBanner } from '../screens/alerts/ArrivalBanner';
import { InboxScreen } from '../screens/alerts/InboxScreen';
import { BookingScreen } from '../screens/bookings/BookingScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { GroupScreen } from '../screens/groups/GroupScreen';
import { ReviewScreen } from '../screens/moderation/ReviewScreen';
import { SessionScreen } from '../screens/sessions/SessionScreen';
import { TicketScreen } from '../screens/tickets/TicketScreen';
import { colors } from '../utils/theme';
import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<RootStackParamList>();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    border: colors.border,
  },
};

/** When its permission goes, so does the route, and React Navigation closes the screen. */
const ITEM_SCREENS = [
  ['Session', SessionScreen, 'session.read'],
  ['Feedback', FeedbackScreen, 'feedback.write'],
  ['Group', GroupScreen, 'group.read'],
  ['Booking', BookingScreen, 'booking.read'],
  ['Review', ReviewScreen, 'moderation.read'],
  ['Ticket', TicketScreen, 'ticket.read'],
] as const;

export const RootStack = memo(() => {
  const access = useAccess();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="Tabs" component={Tabs} />
        <Screen name="Inbox" component={InboxScreen} />
        <Screen name="Unsent" component={UnsentScreen} />
        {ITEM_SCREENS.filter(([, , permission]) => may(access, permission)).map(
          ([name, component]) => (
            <Screen
              key={name}
              name={name}
              component={component}
              getId={({ params }) => params.id}
            />
          ),
        )}
      </Navigator>
      <ArrivalBanner />
    </NavigationContainer>
  );
});
