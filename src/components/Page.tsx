import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../utils/theme';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { useOpenSheets } from './Sheet';
import { Stack } from './Stack';
import { Toasts } from './Toasts';

export interface PageProps extends PageHeaderProps {
  dock?: ReactNode;
  testID?: string;
  children: ReactNode;
}

const ToastsIfInFront = () => {
  const focused = useIsFocused();
  return useOpenSheets() === 0 && focused && <Toasts />;
};

/** Every screen's frame: header, freshness strip, content, toasts and dock. */
export const Page = ({ dock, testID, children, ...headerProps }: PageProps) => (
  <View style={styles.page} testID={testID}>
    <PageHeader {...headerProps} />
    <Stack grow>{children}</Stack>
    <ToastsIfInFront />
    {dock}
  </View>
);

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
