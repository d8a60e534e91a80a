import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dock } from '../../components/Dock';
import type { ItemScreenProps } from '../../components/NoItem';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Scroll } from '../../components/Scroll';
import { Sheet } from '../../components/Sheet';
import { Line } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import { useBusy } from '../../components/useBusy';
import { MarkPill } from '../../components/MarkPill';
import { getWorkState } from '../../domain/work';
import { useDesk } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useLeave } from '../../hooks/useLeave';
import { wordFailure } from '../../i18n/wordFailure';
import { dotted } from '../../utils/names';
import { say } from '../../utils/toasts';
import { FeedbackSummary } from '../feedback/FeedbackSummary';
import { WorkNotice } from '../shared/WorkStatus';

const tell = (error: unknown) => say(wordFailure(error));

/** One outbox entry, readable whatever became of its session or of the user's access. */
export const UnsentScreen = ({
  route: {
    params: { id },
  },
}: ItemScreenProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const leave = useLeave();
  const { outbox } = useDesk();
  const entry = useStore(outbox.entries, entries => entries[id]);
  const [asking, setAsking] = useState(false);
  const [sending, retry] = useBusy(() => outbox.retry(id).catch(tell));
  const discard = () => outbox.discard(id).then(leave, tell);

  if (!entry) {
    return null;
  }
  const dock =
    entry.delivery.state === 'sent' ? (
      <Button
        inRow
        label={t('common.done')}
        onPress={getWorkState(entry) === 'partly' ? discard : leave}
      />
    ) : (
      <>
        <Button
          inRow
          look="softDanger"
          label={t('outbox.discard')}
          onPress={() => setAsking(true)}
        />
        <Button
          inRow
          label={t('common.tryAgain')}
          busy={sending}
          onPress={retry}
        />
      </>
    );

  return (
    <Page
      title={t(`outbox.kind.${entry.kind}`)}
      subtitle={dotted(
        entry.groupName,
        formats.at(entry.branchId).dayTime(entry.startsAt),
      )}
      dock={<Dock>{dock}</Dock>}
    >
      <Scroll>
        <WorkNotice entry={entry} />
        {entry.kind === 'feedback' ? (
          <FeedbackSummary {...entry} />
        ) : (
          <Card rows>
            {entry.students.map(student => (
              <Row
                key={student.id}
                title={student.fullName}
                trailing={<MarkPill mark={entry.marks[student.id]} />}
              />
            ))}
          </Card>
        )}
      </Scroll>
      <Sheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('outbox.discardTitle')}
      >
        <Txt>{t('outbox.discardHint')}</Txt>
        <Line wrap>
          <Button
            inRow
            look="soft"
            label={t('common.cancel')}
            onPress={() => setAsking(false)}
          />
          <Button
            inRow
            look="danger"
            label={t('outbox.discard')}
            onPress={discard}
          />
        </Line>
      </Sheet>
    </Page>
  );
};
