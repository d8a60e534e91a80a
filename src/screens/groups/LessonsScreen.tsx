import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Hours } from '../../components/Hours';
import { Pill } from '../../components/Pill';
import { RowCard } from '../../components/Row';
import { lessonsOn } from '../../domain/lists';
import { useBranchNames, useMay } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useBranchList } from '../../hooks/useList';
import { dotted } from '../../utils/names';
import { ListPage } from '../shared/ListPage';

export const LessonsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const branches = useBranchNames();
  const seesGroups = useMay('group.read');
  return (
    <ListPage
      title={t('queue.lessons')}
      list={useBranchList(lessonsOn)}
      empty={{
        icon: 'book-open-variant',
        tone: 'info',
        title: t('lessons.empty'),
        hint: t('lessons.emptyHint'),
      }}
      renderRow={({ topic, groupId, derived: { slot, branchId } }) => (
        <RowCard
          leading={
            <Hours
              from={formats.at(branchId).time(slot.startsAt)}
              to={formats.at(branchId).time(slot.endsAt)}
            />
          }
          title={topic}
          detail={dotted(
            slot.groupName,
            formats.room(slot.room),
            branches.onRow(branchId),
          )}
          trailing={
            slot.cancelled && (
              <Pill tone="bad" label={t('sessions.cancelled')} />
            )
          }
          onPress={
            seesGroups
              ? () => navigation.navigate('Group', { id: groupId })
              : undefined
          }
        />
      )}
    />
  );
};
