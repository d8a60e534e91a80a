import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { sessionsOn } from '../../domain/lists';
import { freeRooms, sameRoom } from '../../domain/rooms';
import type { Session } from '../../domain/rows';
import { useDecision } from '../../hooks/useDecision';
import { useAccess } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useList } from '../../hooks/useList';
import {
  colors,
  floatShadow,
  radius,
  size,
  space,
  type,
} from '../../utils/theme';

/** Offers the rooms that are free for the whole session. The server has the last word. */
export const RoomPicker = ({ session }: { session: Session }) => {
  const { t } = useTranslation();
  const access = useAccess();
  const formats = useFormats();
  const { decide, pending } = useDecision('changeRoom');
  const sameDay = useList(sessionsOn(access, session.startsAt), {
    isSecondary: true,
  }).rows;

  const choices = freeRooms(
    access.branches.find(({ id }) => id === session.branchId)?.rooms ?? [],
    session,
    sameDay.filter(({ branchId }) => branchId === session.branchId),
  )
    .filter(room => !sameRoom(room, session.room))
    .map(room => ({ room, label: formats.room(room) }));

  if (choices.length === 0) {
    return <Notice tone="plain" icon="door" text={t('room.noneFree')} />;
  }
  const busy = pending.has(session.id);
  const arrow = busy ? (
    <ActivityIndicator color={colors.primary} aria-hidden />
  ) : (
    <Icon name="chevron-down" />
  );
  const door = <Icon name="door" color={colors.primary} />;

  return (
    <Dropdown
      // It remembers the last choice, even one that the server refused.
      key={String(busy)}
      data={choices}
      labelField="label"
      valueField="room"
      placeholder={t('room.change')}
      accessibilityLabel={t('room.change')}
      disable={busy}
      autoScroll={false}
      onChange={({ room, label }) =>
        decide(session, { room }, t('room.changed', { room: label }))
      }
      renderLeftIcon={() => door}
      renderRightIcon={() => arrow}
      style={styles.field}
      placeholderStyle={styles.label}
      selectedTextStyle={styles.label}
      itemTextStyle={styles.item}
      containerStyle={styles.menu}
    />
  );
};

const styles = StyleSheet.create({
  field: {
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  label: { ...type.strong, marginLeft: space.sm, color: colors.text },
  item: { ...type.body, color: colors.text },
  menu: {
    borderRadius: radius.card,
    overflow: 'hidden',
    boxShadow: floatShadow,
  },
});
