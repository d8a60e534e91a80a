import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { ListPage } from '../shared/ListPage';
import { SessionCard } from './SessionCard';
import { useUntaken } from './useUntaken';

export const UntakenScreen = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <ListPage
      title={t('untaken.title')}
      subtitle={t('untaken.period')}
      list={useUntaken()}
      headingOf={session => formats.at(session.branchId).day(session.startsAt)}
      renderRow={session => <SessionCard session={session} />}
      empty={{
        icon: 'check-all',
        tone: 'good',
        title: t('untaken.empty'),
        hint: t('untaken.emptyHint'),
      }}
    />
  );
};
