import type { ReactNode } from 'react';
import { ListFrame, type ListFrameProps } from '../../components/ListFrame';
import { Page, type PageProps } from '../../components/Page';
import { useAccess, useBranchNames } from '../../hooks/useDesk';
import { BranchFilter } from './BranchFilter';

type Props<Item> = Omit<ListFrameProps<Item>, 'header'> &
  Pick<PageProps, 'title' | 'subtitle' | 'top' | 'action' | 'money'> & {
    chips?: ReactNode;
    /** The screen's sheets. */
    children?: ReactNode;
  };

/** A screen that is one list of the user's branches. */
export const ListPage = <Item extends { id: string }>({
  list,
  renderRow,
  headingOf,
  empty,
  chips,
  children,
  subtitle,
  ...page
}: Props<Item>) => {
  const { inView } = useBranchNames();
  const hasHeader = useAccess().branches.length > 1 || !!chips;
  return (
    <Page {...page} subtitle={subtitle ?? inView} load={list.load}>
      <ListFrame
        {...{ list, renderRow, headingOf, empty }}
        header={
          hasHeader && (
            <>
              <BranchFilter />
              {chips}
            </>
          )
        }
      />
      {children}
    </Page>
  );
};
