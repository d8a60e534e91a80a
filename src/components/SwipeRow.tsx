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
  const [position, setPosition] = useState<'closed' | 'moving' | 'open'>(
    'closed',
  );

  const renderActions = () => (
    <Line
      gap="xs"
      aria-hidden={position === 'closed'}
      style={[styles.actions, position === 'closed' && styles.hidden]}
    >
      {actions.map(action => (
        <Tap
          key={action.label}
          disabled={position === 'closed'}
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
      onSwipeableClose={() => setPosition('closed')}
      containerStyle={styles.container}
    >
      <RowCard
        {...row}
        onPress={() => {
          if (position === 'closed') {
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
  // Otherwise the actions show around the card's rounded corners.
  hidden: { opacity: 0 },
  action: {
    minWidth: 68,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
