import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Txt } from '../../components/Txt';
import { RATINGS, type Ratings } from '../../domain/documents';
import type { Pupil } from '../../domain/rows';

interface Props {
  students: Pupil[];
  ratings: Ratings;
  comment: string;
}

export const FeedbackSummary = ({ students, ratings, comment }: Props) => {
  const { t } = useTranslation();
  return (
    <>
      {!!comment && (
        <Card>
          <Txt kind="strong">{t('feedback.comment')}</Txt>
          <Txt selectable>{comment}</Txt>
        </Card>
      )}
      <Card rows>
        {students.map(({ id, fullName }) => (
          <Row
            key={id}
            title={fullName}
            trailing={
              ratings[id] ? (
                <Pill
                  tone="brand"
                  icon="star"
                  label={t('common.nOfTotal', {
                    n: ratings[id],
                    total: RATINGS.length,
                  })}
                />
              ) : (
                <Pill label={t('feedback.notRated')} />
              )
            }
          />
        ))}
      </Card>
    </>
  );
};
