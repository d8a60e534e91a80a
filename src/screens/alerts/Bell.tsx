import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CircleIconButton } from '../../components/CircleIconButton';
import { useUnread } from '../../hooks/useInbox';

const MOST_SHOWN = 9;

export const Bell = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useUnread().length;
  const badge = unread > MOST_SHOWN ? `${MOST_SHOWN}+` : String(unread || '');
  return (
    <CircleIconButton
      look="soft"
      icon="bell-outline"
      label={unread ? t('alerts.bellUnread', { n: badge }) : t('alerts.title')}
      badge={badge}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
};
