import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LoadState } from '../utils/loadState';
import { space, tones } from '../utils/theme';
import { Icon } from './Icon';
import { Line } from './Stack';
import { Txt } from './Txt';

const LOOKS = {
  fresh: { tone: 'plain', icon: 'check' },
  refreshing: { tone: 'info', icon: 'sync' },
  offline: { tone: 'warn', icon: 'cloud-off-outline' },
  failed: { tone: 'bad', icon: 'alert-circle-outline' },
} as const;

interface Props {
  load: LoadState;
  /** Figures that are not fresh are called the last known ones. */
  money?: boolean;
}

/** It keeps its height in every state, so that rows never jump under a thumb. */
export const FreshnessStrip = ({ load: { freshness, time }, money }: Props) => {
  const { t } = useTranslation();
  const { tone, icon } = LOOKS[freshness];
  const { ink, tint } = tones[tone];
  const ofMoney = freshness === 'fresh' ? 'money.asOf' : 'money.lastKnown';
  return (
    <Line
      gap="xs"
      aria-busy={freshness === 'refreshing'}
      style={[styles.strip, { backgroundColor: tint }]}
    >
      <Icon name={icon} size={16} color={ink} />
      <Txt kind="label" color={ink} style={styles.text}>
        {t(money ? ofMoney : `freshness.${freshness}`, { time })}
      </Txt>
    </Line>
  );
};

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 7,
  },
  text: { fontWeight: '500' },
});
