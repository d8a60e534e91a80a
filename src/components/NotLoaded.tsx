import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LoadState } from '../utils/loadState';
import { colors, radius, size } from '../utils/theme';
import { Blank } from './Blank';
import { Button } from './Button';
import { Card } from './Card';
import { Line, Stack } from './Stack';
import { useBusy } from './useBusy';

const Bones = () => {
  const { t } = useTranslation();
  return (
    <Stack
      gap="sm"
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.loading')}
    >
      {range(4).map(index => (
        <Card key={index}>
          <Line>
            <View style={[styles.bone, styles.square]} />
            <Stack grow gap="sm">
              <View style={[styles.bone, styles.long]} />
              <View style={[styles.bone, styles.short]} />
            </Stack>
          </Line>
        </Card>
      ))}
    </Stack>
  );
};

/** Stands in for what the phone has never loaded: a skeleton, or why it cannot. */
export const NotLoaded = ({ load }: { load: LoadState }) => {
  const { t } = useTranslation();
  const [busy, retry] = useBusy(load.refresh);
  const offline = load.freshness === 'offline';
  if (!offline && !load.failure) {
    return <Bones />;
  }
  return (
    <Blank
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={offline ? 'warn' : 'bad'}
      title={t(offline ? 'load.offline' : 'load.failed')}
      hint={
        offline || !load.failure
          ? t('load.offlineHint')
          : t(`failure.${load.failure.reason}`)
      }
    >
      <Button
        look="soft"
        icon="refresh"
        label={t('common.tryAgain')}
        busy={busy}
        onPress={retry}
      />
    </Blank>
  );
};

const styles = StyleSheet.create({
  bone: {
    height: 12,
    borderRadius: radius.square,
    backgroundColor: colors.border,
  },
  square: { width: size.badge, height: size.badge },
  long: { width: '65%' },
  short: { width: '40%' },
});
