import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { Txt } from '../components/Txt';
import { QUEUES, queuesOf } from '../domain/queues';
import { may } from '../domain/viewer';
import { useAccess } from '../hooks/useDesk';
import { useUnsent } from '../hooks/useOutbox';
import { MeScreen } from '../screens/account/MeScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { colors, size, space, tones, type } from '../utils/theme';
import { BoardStack, QueuesStack } from './ListStack';
import type { TabRoutes } from './routes';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const createTabOptions = (
  title: string,
  icon: 'view-grid' | 'account-group' | 'inbox' | 'account-circle',
): BottomTabNavigationOptions => ({
  title,

  tabBarLabel: ({ color }) => (
    <Txt
      kind="pill"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
    >
      {title}
    </Txt>
  ),
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} color={color} size={24} />
  ),
});

export const Tabs = () => {
  const { t } = useTranslation();
  const access = useAccess();
  const unsent = useUnsent().length;
  const hasQueues =
    may(access, 'balance.read') ||
    queuesOf(access).some(name => QUEUES[name].shared);
  return (
    <Navigator
      // The app's root already keeps clear of the home bar.
      safeAreaInsets={{ bottom: 0 }}
      screenOptions={OPTIONS}
    >
      <Screen
        name="BoardTab"
        component={BoardStack}
        options={createTabOptions(t('tabs.board'), 'view-grid')}
      />
      {may(access, 'group.read') && (
        <Screen
          name="GroupsTab"
          component={GroupsScreen}
          options={createTabOptions(t('tabs.groups'), 'account-group')}
        />
      )}
      {hasQueues && (
        <Screen
          name="QueuesTab"
          component={QueuesStack}
          options={createTabOptions(t('tabs.queues'), 'inbox')}
        />
      )}
      <Screen
        name="MeTab"
        component={MeScreen}
        options={{
          ...createTabOptions(t('tabs.me'), 'account-circle'),
          tabBarBadge: unsent || undefined,
        }}
      />
    </Navigator>
  );
};

const styles = StyleSheet.create({
  bar: { height: size.tabBar, paddingTop: space.xs },
  badge: { backgroundColor: tones.warn.ink, fontSize: type.pill.fontSize },
});

const OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
  tabBarHideOnKeyboard: true,
  tabBarLabelPosition: 'below-icon',
  tabBarInactiveTintColor: colors.second,
  tabBarStyle: styles.bar,

  tabBarBadgeStyle: styles.badge,
};
