import { useTranslation } from 'react-i18next';
import { NoItemPage, type ItemScreenProps } from '../../components/NoItem';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { useMay } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useSeen } from '../../hooks/useInbox';
import { useRegister } from '../../hooks/useRegister';
import { dotted } from '../../utils/names';
import { WorkNotice } from '../shared/WorkStatus';
import { FeedbackForm } from './FeedbackForm';
import { FeedbackSummary } from './FeedbackSummary';
import { useFeedbackItem } from './useFeedbackItem';

export const FeedbackScreen = ({
  route: {
    params: { id },
  },
}: ItemScreenProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { item, entry, submitted, load } = useFeedbackItem(id);
  // Until the server opens the item, the form is made from the register.
  const { session, students, marks } = useRegister(id, {
    enabled: useMay('session.read') && !item,
    reloadOnMount: false,
  });
  useSeen('feedback', id);

  const about = item
    ? { ...item.derived, ...item.derived.slot }
    : session && students && { ...session, ...session.derived, students };
  if (!about) {
    return (
      <NoItemPage
        title={t('feedback.title')}
        gone={session === null}
        load={load}
      />
    );
  }
  const subtitle = dotted(
    about.groupName,
    formats.at(about.branchId).dayTime(about.startsAt),
  );

  return submitted ? (
    <Page title={t('feedback.title')} subtitle={subtitle}>
      <Scroll>
        {entry && <WorkNotice linked entry={entry} />}
        <FeedbackSummary {...submitted} students={about.students} />
      </Scroll>
    </Page>
  ) : (
    <FeedbackForm
      subtitle={subtitle}
      subject={{ ...about, sessionId: id, itemId: item?.id ?? null }}
      marks={marks ?? item?.derived.marks ?? {}}
      entry={entry}
    />
  );
};
