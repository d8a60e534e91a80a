import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LoadState } from '../utils/loadState';
import { colors, size, space } from '../utils/theme';
import { FreshnessStrip } from './FreshnessStrip';
import { RefreshButton } from './RefreshButton';
import { CircleIconButton } from './CircleIconButton';
import { useOpenSheets } from './Sheet';
import { Line, Stack } from './Stack';
import { Toasts } from './Toasts';
import { Txt } from './Txt';

export interface PageProps {
  title: string;
  subtitle?: string;
  /** The first screen of a tab: a large title and no way back. */
  top?: boolean;
  /** The header's button. Left out, it is Refresh, the twin of pulling down. */
  action?: ReactNode;
  load?: LoadState;
  money?: boolean;
  dock?: ReactNode;
  testID?: string;
  children: ReactNode;
}

const ToastsIfInFront = () => {
  const focused = useIsFocused();
  return useOpenSheets() === 0 && focused && <Toasts />;
};

/** Every screen's frame: header, freshness strip, content, toasts and dock. */
export const Page = ({
  title,
  subtitle,
  top,
  action,
  load,
  money,
  dock,
  testID,
  children,
}: PageProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.page} testID={testID}>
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
      <Stack grow>{children}</Stack>
      <ToastsIfInFront />
      {dock}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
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
