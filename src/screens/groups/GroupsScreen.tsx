import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Pill } from '../../components/Pill';
import { RefreshButton } from '../../components/RefreshButton';
import { RowCard } from '../../components/Row';
import { Line } from '../../components/Stack';
import { groupsOf } from '../../domain/lists';
import { flaggedAbsences } from '../../domain/register';
import type { Group } from '../../domain/rows';
import { useBranchList } from '../../hooks/useList';
import { Bell } from '../alerts/Bell';
import { ListPage } from '../shared/ListPage';
import { useGroupLine } from './useGroupLine';

const GroupRowCard = memo(({ group }: { group: Group }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flagged = group.derived.students.filter(({ recent }) =>
    flaggedAbsences(recent),
  ).length;
  return (
    <RowCard
      leading={<Badge icon="account-group-outline" />}
      title={group.name}
      detail={useGroupLine(group)}
      trailing={
        flagged > 0 && (
          <Pill
            tone="bad"
            icon="phone-outline"
            label={t('groups.toCall', { n: flagged })}
          />
        )
      }
      onPress={() => navigation.navigate('Group', { id: group.id })}
    />
  );
});

export const GroupsScreen = () => {
  const { t } = useTranslation();
  const list = useBranchList(groupsOf);
  return (
    <ListPage
      top
      title={t('tabs.groups')}
      action={
        <Line gap="xs">
          <RefreshButton load={list.load} />
          <Bell />
        </Line>
      }
      list={list}
      renderRow={group => <GroupRowCard group={group} />}
      empty={{
        icon: 'account-group-outline',
        title: t('groups.empty'),
        hint: t('groups.emptyHint'),
      }}
    />
  );
};
