import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Notice } from '../../components/Notice';
import { Line } from '../../components/Stack';
import { queuesOf } from '../../domain/queues';
import { may } from '../../domain/viewer';
import { useCounts } from '../../hooks/useCounts';
import { useAccess, useBranchNames, useDesk } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { dotted } from '../../utils/names';
import { BalanceLink } from '../balance/BalanceLink';
import { useUntaken } from '../sessions/useUntaken';
import { CountsHeading, CountsPage } from '../shared/CountsPage';
import { NowCard } from './NowCard';
import { Tile } from './Tile';

const UntakenLine = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUntaken().rows.length;
  return (
    count > 0 && (
      <Notice
        tone="warn"
        icon="clipboard-alert-outline"
        text={t('board.untaken', { count })}
        onPress={() => navigation.navigate('Untaken')}
      />
    )
  );
};

export const BoardScreen = () => {
  const { t } = useTranslation();
  const access = useAccess();
  const today = useFormats().at().longDay(useNow());
  const { client } = useDesk();
  const { load: countsLoad, countOf } = useCounts();
  const load = {
    ...countsLoad,
    refresh: async () => {
      await countsLoad.refresh();
      // The Now card and the untaken line load afterwards, so that they do not delay the counts.
      void client.invalidateQueries({
        queryKey: ['sessions', 'list'],
        type: 'active',
      });
    },
  };
  const queues = queuesOf(access);
  const isEmpty = queues.every(name => countOf(name) === 0);
  return (
    <CountsPage
      testID="board"
      title={access.profile.displayName}
      subtitle={dotted(today, useBranchNames().inView)}
      load={load}
    >
      {may(access, 'session.read') && <NowCard />}
      {may(access, 'attendance.mark') && <UntakenLine />}
      {isEmpty && (
        <Blank
          icon="check-all"
          tone="good"
          title={t('board.empty')}
          hint={t('board.emptyHint')}
        />
      )}
      {queues.length > 0 && (
        <CountsHeading load={load} isTitleHidden={isEmpty} />
      )}
      <Line wrap>
        {queues.map(name => (
          <Tile key={name} name={name} count={countOf(name)} time={load.time} />
        ))}
      </Line>
      <BalanceLink />
    </CountsPage>
  );
};
