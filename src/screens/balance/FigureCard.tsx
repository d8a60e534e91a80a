import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Monogram } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Line, Stack } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import { useBusy } from '../../components/useBusy';
import { useFormats } from '../../hooks/useFormats';
import { colors, space } from '../../utils/theme';
import { useBalance, type FoundStudent } from './useBalance';

const LOOKS = {
  fresh: { tone: 'good', icon: 'check' },
  refreshing: { tone: 'info', icon: 'sync' },
  offline: { tone: 'warn', icon: 'alert-outline' },
  failed: { tone: 'warn', icon: 'alert-outline' },
} as const;

/** A balance, which is either just read or plainly called the last known one. */
export const FigureCard = ({
  student,
  detail,
}: {
  student: FoundStudent;
  detail: string;
}) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { figure, load } = useBalance(student);
  const [busy, refresh] = useBusy(load.refresh);
  const fresh = load.freshness === 'fresh';
  const failing = load.freshness === 'offline' || load.freshness === 'failed';
  const ink = fresh ? colors.text : colors.secondOnTint;

  const label = () => {
    if (figure) {
      return t(fresh ? 'money.asOf' : 'money.lastKnown', { time: load.time });
    }
    return failing
      ? t(`failure.${load.failure?.reason ?? 'offline'}`)
      : t('common.loading');
  };

  return (
    <Card lead={failing ? 'warn' : 'brand'}>
      <Line>
        <Monogram name={student.fullName} />
        <Stack grow>
          <Txt kind="strong">{student.fullName}</Txt>
          <Txt kind="second">{detail}</Txt>
        </Stack>
      </Line>
      <Notice {...LOOKS[load.freshness]} text={label()} />
      <Stack
        gap="xs"
        aria-busy={load.freshness === 'refreshing'}
        style={styles.figure}
      >
        {!figure && !failing && (
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        )}
        {figure && (
          <Txt
            kind={figure.amountMinor === null ? 'header' : 'count'}
            color={ink}
            centered
            testID="figure"
          >
            {figure.amountMinor === null
              ? t('failure.no-balance')
              : formats.amount(figure.amountMinor)}
          </Txt>
        )}
        {(figure?.amountMinor ?? 0) < 0 && (
          <Pill tone="bad" label={t('balance.owes')} />
        )}
      </Stack>
      <Button
        look="soft"
        icon="refresh"
        label={t(failing ? 'common.tryAgain' : 'common.refresh')}
        busy={busy}
        onPress={refresh}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  figure: { alignItems: 'center', paddingVertical: space.sm },
});
