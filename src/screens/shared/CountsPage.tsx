import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { Page, type PageProps } from '../../components/Page';
import { RefreshButton } from '../../components/RefreshButton';
import { Scroll } from '../../components/Scroll';
import { Line, Stack } from '../../components/Stack';
import { SECOND } from '../../domain/time';
import { useDesk } from '../../hooks/useDesk';
import { countsQuery } from '../../offline/queries';
import type { LoadState } from '../../utils/loadState';
import { space } from '../../utils/theme';
import { Bell } from '../alerts/Bell';
import { BranchFilter } from './BranchFilter';

const RECOUNT_AFTER = 30 * SECOND;

export const CountsHeading = ({
  load,
  isTitleHidden,
}: {
  load: LoadState;
  isTitleHidden?: boolean;
}) => {
  const { t } = useTranslation();
  return (
    <Line style={styles.heading}>
      <Stack grow>
        {!isTitleHidden && <Heading title={t('board.waiting')} />}
      </Stack>
      <RefreshButton load={load} />
    </Line>
  );
};

/** The frame of the Board and the Queues tab. Its strip shows only when the counts are in doubt. */
export const CountsPage = ({
  load,
  children,
  ...page
}: PageProps & { load: LoadState }) => {
  const { t } = useTranslation();
  const { client, branchFilter } = useDesk();
  const branchId = useStore(branchFilter);
  const inDoubt =
    load.stale || load.freshness === 'offline' || load.freshness === 'failed';

  useFocusEffect(
    useCallback(() => {
      void client.invalidateQueries(
        {
          queryKey: countsQuery(branchId).queryKey,
          predicate: query => query.isStaleByTime(RECOUNT_AFTER),
        },
        { cancelRefetch: false },
      );
    }, [client, branchId]),
  );

  return (
    <Page top {...page} action={<Bell />} load={inDoubt ? load : undefined}>
      <Scroll load={load}>
        <BranchFilter />
        {load.savedAt === null && load.failure && (
          <Notice
            tone="warn"
            icon="cloud-off-outline"
            text={t(`failure.${load.failure.reason}`)}
            onPress={load.refresh}
          />
        )}
        {children}
      </Scroll>
    </Page>
  );
};

const styles = StyleSheet.create({ heading: { marginVertical: -space.xs } });
