import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Monogram } from '../../components/Badge';
import { dial } from '../../components/dial';
import { Icon } from '../../components/Icon';
import { ListFrame } from '../../components/ListFrame';
import { MARK_LOOKS } from '../../components/MarkPill';
import { NoItemPage, type ItemScreenProps } from '../../components/NoItem';
import { Page } from '../../components/Page';
import { RowCard } from '../../components/Row';
import { formatPhone } from '../../domain/phone';
import { flaggedAbsences } from '../../domain/register';
import type { Group } from '../../domain/rows';
import { useRow } from '../../hooks/useRow';
import type { LoadState } from '../../utils/loadState';
import { tones } from '../../utils/theme';
import { GroupAgenda } from './GroupAgenda';
import { useGroupLine } from './useGroupLine';

const Member = memo(
  ({ fullName, phone, recent }: Group['derived']['students'][number]) => {
    const { t } = useTranslation();
    const missed = flaggedAbsences(recent);
    return (
      <RowCard
        leading={<Monogram name={fullName} />}
        title={fullName}
        detail={missed ? t('groups.missed', { n: missed }) : formatPhone(phone)}
        alarming={!!missed}
        hint={t('common.call')}
        onPress={() => dial(phone)}
        trailing={
          recent.length > 0 ? (
            <View
              role="img"
              aria-label={recent.map(mark => t(`mark.${mark}`)).join(', ')}
              style={styles.marks}
            >
              {recent.map((mark, index) => {
                const { ink, tint } = tones[MARK_LOOKS[mark].tone];
                return (
                  <View
                    key={index}
                    style={[styles.mark, { backgroundColor: tint }]}
                  >
                    <Icon name={MARK_LOOKS[mark].icon} size={14} color={ink} />
                  </View>
                );
              })}
            </View>
          ) : (
            <Icon name="phone-outline" />
          )
        }
      />
    );
  },
);

const GroupPage = ({ group, load }: { group: Group; load: LoadState }) => {
  const { t } = useTranslation();
  return (
    <Page title={group.name} subtitle={useGroupLine(group)} load={load}>
      <ListFrame
        list={{ rows: group.derived.students, load }}
        header={<GroupAgenda group={group} />}
        headingOf={() => t('groups.roster')}
        renderRow={student => <Member {...student} />}
        empty={{
          icon: 'account-group-outline',
          title: t('groups.noStudents'),
          hint: t('groups.noStudentsHint'),
        }}
      />
    </Page>
  );
};

export const GroupScreen = ({ route }: ItemScreenProps) => {
  const { t } = useTranslation();
  const { row, load } = useRow('groups', route.params.id);
  return row ? (
    <GroupPage group={row} load={load} />
  ) : (
    <NoItemPage title={t('groups.one')} gone={row === null} load={load} />
  );
};

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', gap: 3 },
  mark: { padding: 2, borderRadius: 5 },
});
