import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LoadState } from '../utils/loadState';
import { colors, size, space } from '../utils/theme';
import { CircleIconButton } from './CircleIconButton';
import { FreshnessStrip } from './FreshnessStrip';
import { RefreshButton } from './RefreshButton';
import { Line, Stack } from './Stack';
import { Txt } from './Txt';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** The first screen of a tab: a large title and no way back. */
  top?: boolean;
  /** The header's button. Defaults to Refresh if `load` is set. */
  action?: ReactNode;
  load?: LoadState;
  money?: boolean;
}

export const PageHeader = memo(
  ({ title, subtitle, top, action, load, money }: PageHeaderProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
      <>
        <Line style={styles.header}>
          {!top && (
            <CircleIconButton
              icon="chevron-left"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <Stack grow style={top && styles.subtitleFirst}>
            <Txt
              kind={top ? 'title' : 'header'}
              role="heading"
              centered={!top}
              numberOfLines={2}
            >
              {title}
            </Txt>
            {!!subtitle && (
              <Txt kind="second" centered={!top} numberOfLines={2}>
                {subtitle}
              </Txt>
            )}
          </Stack>
          <View style={styles.action}>
            {action ?? (load && <RefreshButton load={load} />)}
          </View>
        </Line>
        {!!load?.savedAt && <FreshnessStrip load={load} money={money} />}
      </>
    );
  },
);

const styles = StyleSheet.create({
  header: {
    minHeight: 72,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  subtitleFirst: { flexDirection: 'column-reverse' },
  action: { minWidth: size.target },
});
