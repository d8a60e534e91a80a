import { StyleSheet, View } from 'react-native';
import { Txt } from './Txt';

/** A start over its end, at the head of a row. */
export const Hours = ({ from, to }: { from: string; to: string }) => (
  <View style={styles.hours}>
    <Txt kind="strong">{from}</Txt>
    <Txt kind="second">{to}</Txt>
  </View>
);

const styles = StyleSheet.create({ hours: { minWidth: 46 } });
