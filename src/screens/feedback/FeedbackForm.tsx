import { omit, pick } from 'es-toolkit';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dock } from '../../components/Dock';
import { Complaint, Field } from '../../components/Field';
import { Cell } from '../../components/ListFrame';
import { Page } from '../../components/Page';
import { useScrollProps } from '../../components/Scroll';
import { Line } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import { useBusy } from '../../components/useBusy';
import { useScrollToRow } from '../../components/useScrollToRow';
import type { Marks, Rating, Ratings } from '../../domain/documents';
import { LIMITS } from '../../domain/limits';
import { fillRest } from '../../domain/register';
import type { Pupil } from '../../domain/rows';
import type { EntryOf } from '../../domain/work';
import { useDraft } from '../../hooks/useDraft';
import { useFormats } from '../../hooks/useFormats';
import { useLeave } from '../../hooks/useLeave';
import { useSave } from '../../hooks/useOutbox';
import { serverNow } from '../../utils/clock';
import { WorkNotice } from '../shared/WorkStatus';
import { RatingCard, Scale } from './RatingCard';

type Entry = EntryOf<'feedback'>;
type Answers = Pick<Entry, 'ratings' | 'comment'>;

interface Props {
  subtitle: string;
  subject: Pick<
    Entry,
    'sessionId' | 'itemId' | 'branchId' | 'groupName' | 'startsAt' | 'students'
  >;
  marks: Marks;
  /** What was submitted before and has not landed. */
  entry: Entry | undefined;
}

const UNANSWERED: Answers = { ratings: {}, comment: '' };

export const FeedbackForm = ({ subtitle, subject, marks, entry }: Props) => {
  const { t } = useTranslation();
  const { number } = useFormats();
  const leave = useLeave();
  const save = useSave();
  const [listProps, scrollTo] = useScrollToRow<Pupil>();
  const [draft, changeDraft] = useDraft('feedback', subject.sessionId);
  const [tried, setTried] = useState(false);
  const commentInput = useRef<TextInput>(null);

  // The list shrinks when the keyboard opens, and iOS does not scroll to a focused multiline input.
  const scrollToFocusedComment = () => {
    if (commentInput.current?.isFocused()) {
      listProps.ref.current?.scrollToEnd();
    }
  };

  const change = useCallback(
    (next: (ratings: Ratings) => Partial<Answers>) =>
      changeDraft(old => {
        const { ratings, comment } = old ?? entry ?? UNANSWERED;
        return { ratings, comment, ...next(ratings) };
      }),
    [changeDraft, entry],
  );
  const rate = useCallback(
    (id: string, rating: Rating | null) =>
      change(old => ({
        ratings: rating ? { ...old, [id]: rating } : omit(old, [id]),
      })),
    [change],
  );

  const { students } = subject;
  const { ratings, comment } = draft ?? entry ?? UNANSWERED;
  const needsRating = ({ id }: Pupil) => marks[id] !== 'absent' && !ratings[id];
  const unrated = students.filter(needsRating);
  const tooLong =
    comment.length > LIMITS.comment &&
    t('feedback.tooLong', { limit: number(LIMITS.comment) });
  const complaint =
    tooLong ||
    (tried &&
      unrated.length > 0 &&
      t('feedback.unrated', { count: unrated.length }));

  const [saving, submit] = useBusy(async () => {
    setTried(true);
    if (unrated.length > 0) {
      return scrollTo(students.findIndex(needsRating));
    }
    const answers = {
      ratings: pick(
        ratings,
        students.map(({ id }) => id),
      ),
      comment: comment.trim(),
    };
    if (
      !tooLong &&
      (await save({
        ...subject,
        ...answers,
        kind: 'feedback',
        savedAt: serverNow(),
      }))
    ) {
      void changeDraft(() => null);
      leave();
    }
  });

  return (
    <Page
      title={t('feedback.title')}
      subtitle={subtitle}
      dock={
        <Dock note={!!complaint && <Complaint text={complaint} />}>
          <Button
            inRow
            label={t('feedback.submit')}
            busy={saving}
            onPress={submit}
          />
        </Dock>
      }
    >
      <FlatList
        {...useScrollProps()}
        {...listProps}
        data={students}
        onLayout={scrollToFocusedComment}
        // On Android, clipping takes the focus from the comment as the keyboard opens.
        removeClippedSubviews={false}
        initialNumToRender={6}
        windowSize={9}
        ListHeaderComponent={
          <Cell>
            {entry && <WorkNotice linked entry={entry} />}
            <Card lead="brand">
              <Txt kind="second">{t('feedback.rateRest')}</Txt>
              <Scale
                label={t('feedback.rateRest')}
                onRate={rating =>
                  change(old => ({ ratings: fillRest(unrated, old, rating) }))
                }
              />
            </Card>
          </Cell>
        }
        renderItem={({ item }) => (
          <Cell testID="row">
            <RatingCard
              student={item}
              mark={marks[item.id]}
              rating={ratings[item.id]}
              missed={tried && needsRating(item)}
              onRate={rate}
            />
          </Cell>
        )}
        ListFooterComponent={
          <Card>
            <Field
              ref={commentInput}
              multiline
              label={t('feedback.comment')}
              placeholder={t('feedback.commentHint')}
              value={comment}
              onChangeText={text => change(() => ({ comment: text }))}
              style={styles.comment}
            />
            <Line spread wrap>
              <Txt kind="second">{draft && t('feedback.draftKept')}</Txt>
              <Txt kind="second">
                {[number(comment.length), number(LIMITS.comment)].join(' / ')}
              </Txt>
            </Line>
          </Card>
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  comment: { minHeight: 110, maxHeight: 180 },
});
