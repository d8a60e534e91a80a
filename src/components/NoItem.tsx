import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LoadState } from '../utils/loadState';
import { Blank } from './Blank';
import { NotLoaded } from './NotLoaded';
import { Page } from './Page';
import { Scroll } from './Scroll';

export type ItemScreenProps = StaticScreenProps<{ id: string }>;

interface Props {
  /** The server says that there is no such item for this user. */
  gone: boolean;
  load: LoadState;
}

export const NoItem = ({ gone, load }: Props) => {
  const { t } = useTranslation();
  return gone ? (
    <Blank
      icon="file-hidden"
      tone="plain"
      title={t('load.gone')}
      hint={t('load.goneHint')}
    />
  ) : (
    <NotLoaded load={load} />
  );
};

/** An item's screen while the item is unknown or gone. */
export const NoItemPage = ({ title, ...rest }: Props & { title: string }) => (
  <Page title={title}>
    <Scroll>
      <NoItem {...rest} />
    </Scroll>
  </Page>
);
