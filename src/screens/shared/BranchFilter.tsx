import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChipChoice } from '../../components/Chip';
import { useAccess, useDesk } from '../../hooks/useDesk';

/** One choice for the whole app. Someone with one branch never sees it. */
export const BranchFilter = () => {
  const { t } = useTranslation();
  const { branchFilter } = useDesk();
  const { branches } = useAccess();
  const chosen = useStore(branchFilter);
  return (
    branches.length > 1 && (
      <ChipChoice
        label={t('common.branch')}
        options={[null, ...branches.map(({ id }) => id)]}
        labelOf={option =>
          branches.find(({ id }) => id === option)?.name ??
          t('common.allBranches')
        }
        value={chosen}
        onChange={id => branchFilter.setState(id)}
      />
    )
  );
};
