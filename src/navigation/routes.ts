import type { NavigatorScreenParams } from '@react-navigation/native';

/** Screens that keep the tab bar. The Board's tab and the Queues tab each stack them. */
export type ListRoutes = {
  Board: undefined;
  Queues: undefined;
  Sessions: undefined;
  Untaken: undefined;
  Lessons: undefined;
  FeedbackOwed: undefined;
  Bookings: undefined;
  Moderation: undefined;
  Tickets: undefined;
  Payments: { id: string; open: boolean } | undefined;
  Balance: undefined;
};

export type TabRoutes = {
  BoardTab: NavigatorScreenParams<ListRoutes> | undefined;
  GroupsTab: undefined;
  QueuesTab: NavigatorScreenParams<ListRoutes> | undefined;
  MeTab: undefined;
};

/** One item's screen covers the tab bar, to give its dock the bottom edge. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Session: { id: string };
  /** By its session's id: the item may not exist yet. */
  Feedback: { id: string };
  Group: { id: string };
  Booking: { id: string };
  Review: { id: string };
  Ticket: { id: string };
  Unsent: { id: string };
  Inbox: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList, ListRoutes {}
  }
}
