import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Count } from '../../components/Count';
import { Icon } from '../../components/Icon';
import { RowCard } from '../../components/Row';
import { Line } from '../../components/Stack';
import { QUEUES, queuesOf, type QueueName } from '../../domain/queues';
import { useCounts } from '../../hooks/useCounts';
import { useAccess, useBranchNames } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { BalanceLink } from '../balance/BalanceLink';
import { CountsHeading, CountsPage } from '../shared/CountsPage';

export const QueuesScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const { load, countOf, oldest } = useCounts();
  const queues = queuesOf(useAccess()).filter(name => QUEUES[name].shared);

  const waitOf = (name: QueueName) => {
    const since = oldest[name];
    if (countOf(name) === 0) {
      return t('board.empty');
    }
    return since
      ? t('queues.oldest', { span: formats.since(since) })
      : t('board.notCounted');
  };

  return (
    <CountsPage
      title={t('tabs.queues')}
      subtitle={useBranchNames().inView}
      load={load}
    >
      {queues.length > 0 && <CountsHeading load={load} />}
      {queues.map(name => (
        <RowCard
          key={name}
          leading={<Badge icon={QUEUES[name].icon} tone={QUEUES[name].tone} />}
          title={t(`queue.${name}`)}
          detail={waitOf(name)}
          trailing={
            <Line>
              <Count kind="title" value={countOf(name)} />
              <Icon name="chevron-right" />
            </Line>
          }
          onPress={() => navigation.navigate(QUEUES[name].route)}
        />
      ))}
      <BalanceLink />
    </CountsPage>
  );
};
