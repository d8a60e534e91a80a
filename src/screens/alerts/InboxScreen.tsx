import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { ListFrame } from '../../components/ListFrame';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { Stack } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import { alertsOf } from '../../domain/lists';
import { useAccess, useDesk } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useUnread } from '../../hooks/useInbox';
import { useList } from '../../hooks/useList';
import { markAsRead } from '../../notifications/inbox';
import { AlertCard } from './AlertCard';
import { useOpenAlert } from './useOpenAlert';

export const InboxScreen = () => {
  const { t } = useTranslation();
  const { client } = useDesk();
  const clock = useFormats().at();
  const list = useList(alertsOf(useAccess()));
  const unread = useUnread();
  const open = useOpenAlert();
  return (
    <Page
      title={t('alerts.title')}
      load={list.load}
      dock={
        unread.length > 0 && (
          <Dock>
            <Button
              inRow
              look="soft"
              icon="check-all"
              label={t('alerts.readAll')}
              onPress={() => markAsRead(client, unread)}
            />
          </Dock>
        )
      }
    >
      <ListFrame
        list={list}
        headingOf={alert => clock.day(alert.createdAt)}
        empty={{
          icon: 'bell-outline',
          title: t('alerts.empty'),
          hint: t('alerts.emptyHint'),
        }}
        renderRow={alert => (
          <AlertCard
            alert={alert}
            onPress={() => open(alert)}
            trailing={
              <Stack>
                <Txt kind="second" centered>
                  {clock.time(alert.createdAt)}
                </Txt>
                {!alert.read && (
                  <Pill tone="solid" label={t('alerts.unread')} />
                )}
              </Stack>
            }
          />
        )}
      />
    </Page>
  );
};
