import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Txt } from './Txt';

const UNKNOWN = '–';

interface Props {
  value: number | undefined;
  kind: 'count' | 'title';
  color?: string;
}

/** A number that beats once when it changes. */
export const Count = ({ value, kind, color }: Props) => {
  const scale = useSharedValue(1);
  const shown = useRef(value);
  const beat = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (shown.current !== undefined && shown.current !== value) {
      scale.set(
        withSequence(
          withTiming(1.25, { duration: 110 }),
          withTiming(1, { duration: 160 }),
        ),
      );
    }
    shown.current = value;
  }, [scale, value]);

  return (
    <Animated.View style={beat}>
      <Txt kind={kind} color={color} testID="count">
        {value ?? UNKNOWN}
      </Txt>
    </Animated.View>
  );
};
