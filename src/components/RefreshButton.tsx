import { useTranslation } from 'react-i18next';
import type { LoadState } from '../utils/loadState';
import { CircleIconButton } from './CircleIconButton';
import { useBusy } from './useBusy';

/** The alternative to pull-to-refresh for screen readers and mice. */
export const RefreshButton = ({ load }: { load: LoadState }) => {
  const { t } = useTranslation();
  const [isRefreshing, startRefresh] = useBusy(load.refresh);
  return (
    <CircleIconButton
      icon="refresh"
      look="bare"
      label={t('common.refresh')}
      busy={isRefreshing}
      onPress={startRefresh}
    />
  );
};
