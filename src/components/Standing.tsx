import { useTranslation } from 'react-i18next';
import { wordOutcome } from '../i18n/wordFailure';
import { Notice } from './Notice';
import { Pill } from './Pill';

const TONES = {
  pending: 'warn',
  open: 'warn',
  verified: 'good',
  approved: 'good',
  confirmed: 'good',
  answered: 'info',
  closed: 'plain',
  rejected: 'bad',
  flagged: 'bad',
} as const;
type Status = keyof typeof TONES;

/** Where a queue item stands. */
export const Standing = ({ status }: { status: Status }) => {
  const { t } = useTranslation();
  return <Pill label={t(`status.${status}`)} tone={TONES[status]} />;
};

interface VerdictProps {
  item: {
    status: Status;
    reason?: string | null;
    derived: { decidedByName: string | null };
  };
}

/** What was decided, by whom and why. */
export const Verdict = ({
  item: { status, reason, derived },
}: VerdictProps) => (
  <Notice
    icon="account-check-outline"
    tone={TONES[status]}
    text={[wordOutcome(status, derived.decidedByName), reason]
      .filter(Boolean)
      .join('\n')}
  />
);
