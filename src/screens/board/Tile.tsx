import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '../../components/Badge';
import { Count } from '../../components/Count';
import { Line, Stack } from '../../components/Stack';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { QUEUES, type QueueName } from '../../domain/queues';
import { colors, radius, space, tones } from '../../utils/theme';

/** Two tiles share a row, until large text needs the whole width for each. */
const NARROWEST = 130;

interface Props {
  name: QueueName;
  count: number | undefined;
  /** When it was counted, in words. */
  time: string;
}

export const Tile = ({ name, count, time }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minWidth = NARROWEST * Math.min(useWindowDimensions().fontScale, 2);
  const queue = QUEUES[name];
  const tone = count ? queue.tone : 'plain';
  const freshness =
    count === undefined
      ? t('board.notCounted')
      : t('freshness.fresh', { time });
  return (
    <Tap
      testID={`tile-${name}`}
      onPress={() => navigation.navigate(queue.route)}
      style={[styles.tile, { minWidth, backgroundColor: tones[tone].wash }]}
    >
      <Line spread>
        <Badge raised icon={queue.icon} tone={tone} />
        <Count kind="count" value={count} color={tones[tone].ink} />
      </Line>
      <Stack>
        <Txt kind="strong">{t(`queue.${name}`)}</Txt>
        <Txt kind="second" color={colors.secondOnTint}>
          {freshness}
        </Txt>
      </Stack>
    </Tap>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.tile,
  },
});
