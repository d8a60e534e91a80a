import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { size, space, tones } from '../utils/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface RowProps {
  title: string;
  /** A small line over the title. */
  label?: string;
  detail?: string;
  /** Cuts a detail that is only a preview. */
  detailLines?: number;
  /** Shows the detail as a warning. */
  alarming?: boolean;
  /** For a row whose controls give it its height. */
  dense?: boolean;
  leading?: ReactNode;
  /** A row that can be tapped ends in a chevron unless it has this. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** What a tap does, for a screen reader, where the row does not say. */
  hint?: string;
}

const MIN_TEXT_WIDTH = 104;
const CHARACTER_WIDTH = 8.6;

/** Estimates the width at which `title` takes two lines and breaks inside no word or phone number. */
const estimateTextWidth = (title: string) => {
  const wordLengths = title.split(/[ -](?!\d)/).map(word => word.length);
  const characterCount = Math.max(title.length / 2, ...wordLengths);
  return (
    Math.max(MIN_TEXT_WIDTH, characterCount * CHARACTER_WIDTH) *
    PixelRatio.getFontScale()
  );
};

export const Row = ({
  title,
  label,
  detail,
  detailLines,
  alarming,
  dense,
  leading,
  trailing,
  onPress,
  hint,
}: RowProps) => {
  const style = [styles.row, dense && styles.dense];
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: estimateTextWidth(title) }]}>
          {!!label && <Txt kind="second">{label}</Txt>}
          <Txt kind="strong">{title}</Txt>
          {!!detail && (
            <Txt
              kind={alarming ? 'label' : 'second'}
              numberOfLines={detailLines}
              style={alarming && styles.alarming}
            >
              {detail}
            </Txt>
          )}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Tap onPress={() => onPress()} accessibilityHint={hint} style={style}>
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
};

/** A row on a card of its own, as lists show them. */
export const RowCard = (props: RowProps) => (
  <Card rows>
    <Row {...props} />
  </Card>
);

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    padding: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  dense: { paddingVertical: 8, paddingRight: 8 },
  // What trails drops under the words when it would squeeze them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  alarming: { color: tones.bad.ink },
});
