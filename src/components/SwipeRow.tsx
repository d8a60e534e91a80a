import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radius, space, tones } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { RowCard, type RowProps } from './Row';
import { Line } from './Stack';
import { Tap } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  yes: { ink: colors.onDark, tint: tones.good.ink },
  no: tones.bad,
};

interface Props extends RowProps {
  actions: {
    label: string;
    icon: IconName;
    look: keyof typeof LOOKS;
    onPress: () => void;
  }[];
}

/** A row with shortcuts behind it. Each must also be a button on the row's own screen. */
export const SwipeRow = ({ actions, onPress, ...row }: Props) => {
  const swipeable = useRef<SwipeableMethods>(null);
  const [position, setPosition] = useState<'shut' | 'moving' | 'open'>('shut');

  const renderActions = () => (
    <Line gap="xs" aria-hidden={position === 'shut'} style={styles.actions}>
      {actions.map(action => (
        <Tap
          key={action.label}
          disabled={position === 'shut'}
          onPress={() => {
            swipeable.current?.close();
            action.onPress();
          }}
          style={[styles.action, { backgroundColor: LOOKS[action.look].tint }]}
        >
          <Icon name={action.icon} color={LOOKS[action.look].ink} />
          <Txt
            kind="label"
            color={LOOKS[action.look].ink}
            maxFontSizeMultiplier={1.2}
          >
            {action.label}
          </Txt>
        </Tap>
      ))}
    </Line>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setPosition('moving')}
      onSwipeableOpen={() => setPosition('open')}
      onSwipeableClose={() => setPosition('shut')}
      containerStyle={styles.container}
    >
      <RowCard
        {...row}
        onPress={() => {
          if (position === 'shut') {
            onPress?.();
          } else if (position === 'open') {
            swipeable.current?.close();
          }
        }}
      />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { alignItems: 'stretch', paddingLeft: space.xs },
  action: {
    minWidth: 68,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
