import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Complaint } from '../../components/Field';
import { Page } from '../../components/Page';
import { useScrollToRow } from '../../components/useScrollToRow';
import { whyNoMarks } from '../../domain/register';
import type { Roster, Session } from '../../domain/rows';
import { may } from '../../domain/viewer';
import { useAccess } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useLeave } from '../../hooks/useLeave';
import { useNow } from '../../hooks/useNow';
import type { useRegister } from '../../hooks/useRegister';
import { dotted } from '../../utils/names';
import { useFeedbackItem } from '../feedback/useFeedbackItem';
import { WorkNotice } from '../shared/WorkStatus';
import { MarksContext, RegisterList } from './RegisterList';
import { useMarking } from './useMarking';

type Props = ReturnType<typeof useRegister> & {
  session: Session;
  students: Roster['students'];
};

const FeedbackButton = ({ id }: { id: string }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submitted, entry } = useFeedbackItem(id);
  return (
    <Button
      inRow
      label={t(
        submitted || entry ? 'register.seeFeedback' : 'register.writeFeedback',
      )}
      onPress={() => navigation.navigate('Feedback', { id })}
    />
  );
};

export const RegisterPage = ({
  session,
  students,
  taken,
  marks: saved,
  entry,
  load,
}: Props) => {
  const { t } = useTranslation();
  const access = useAccess();
  const formats = useFormats();
  const leave = useLeave();
  const [listProps, scrollTo] = useScrollToRow<Roster['students'][number]>();
  const [tried, setTried] = useState(false);
  const obstacle = whyNoMarks(access, session, taken, useNow());
  const marking = useMarking(
    session,
    students,
    saved ?? entry?.marks ?? null,
    taken?.markedAt,
  );
  const marks = obstacle ? (saved ?? {}) : marking.marks;
  const [firstUnmarked] = marking.unmarked;
  const clock = formats.at(session.branchId);

  const save = () => {
    setTried(!!firstUnmarked);
    return firstUnmarked
      ? scrollTo(students.findIndex(({ id }) => id === firstUnmarked.id))
      : marking.save();
  };

  const dock = () => {
    if (
      !obstacle &&
      students.length > 0 &&
      (!saved || marking.changed || firstUnmarked)
    ) {
      return (
        <Dock
          note={
            tried &&
            firstUnmarked && (
              <Complaint
                text={t('register.unmarked', {
                  count: marking.unmarked.length,
                })}
              />
            )
          }
        >
          {(!saved || firstUnmarked) && (
            <Button
              inRow
              look="soft"
              icon="check-all"
              label={t('register.restPresent')}
              onPress={marking.markRestPresent}
            />
          )}
          <Button inRow label={t('register.save')} onPress={save} />
        </Dock>
      );
    }
    return (
      (saved || entry) && (
        <Dock note={entry && <WorkNotice linked entry={entry} />}>
          <Button inRow look="soft" label={t('common.done')} onPress={leave} />
          {saved &&
            session.mentorId === access.userId &&
            may(access, 'feedback.write') && <FeedbackButton id={session.id} />}
        </Dock>
      )
    );
  };

  return (
    <Page
      title={session.derived.groupName}
      subtitle={dotted(
        `${clock.stamp(session.startsAt)}–${clock.time(session.endsAt)}`,
        formats.room(session.room),
      )}
      load={load}
      dock={dock()}
    >
      <MarksContext value={marks}>
        <RegisterList
          session={session}
          students={students}
          obstacle={obstacle}
          load={load}
          listProps={listProps}
          highlightsUnmarked={tried}
          onMark={obstacle ? undefined : marking.mark}
        />
      </MarksContext>
    </Page>
  );
};
