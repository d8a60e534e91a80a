import { StyleSheet } from 'react-native';
import { space } from '../utils/theme';
import { Txt } from './Txt';

export const Heading = ({ title }: { title: string }) => (
  <Txt kind="strong" role="heading" style={styles.heading}>
    {title}
  </Txt>
);

const styles = StyleSheet.create({
  heading: { marginTop: space.xs, fontWeight: '800' },
});
