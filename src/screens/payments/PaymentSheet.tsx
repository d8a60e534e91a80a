import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { NoItem } from '../../components/NoItem';
import { ReasonForm, useReason } from '../../components/ReasonForm';
import { Sheet } from '../../components/Sheet';
import { Line, Stack } from '../../components/Stack';
import { Verdict } from '../../components/Standing';
import { Txt } from '../../components/Txt';
import { formatPhone } from '../../domain/phone';
import type { PaymentItem } from '../../domain/rows';
import { useDecision } from '../../hooks/useDecision';
import { useFormats } from '../../hooks/useFormats';
import { useSeen } from '../../hooks/useInbox';
import { useRow } from '../../hooks/useRow';
import type { LoadState } from '../../utils/loadState';
import { colors } from '../../utils/theme';
import { useRereadBalances } from '../balance/useBalance';

const Particulars = ({
  payment,
  load,
}: {
  payment: PaymentItem;
  load: LoadState;
}) => {
  const { t } = useTranslation();
  const { fullName, phone } = payment.derived.student;
  return (
    <>
      <Badge large icon="cash-check" tone="good" />
      <Stack>
        <Txt kind="count" centered>
          {useFormats().amount(payment.amountMinor)}
        </Txt>
        <Txt centered>{t('payments.from', { name: fullName })}</Txt>
        <Txt color={colors.second} centered>
          {formatPhone(phone)}
        </Txt>
        <Txt kind="second" centered>
          {t(load.freshness === 'fresh' ? 'money.asOf' : 'money.lastKnown', {
            time: load.time,
          })}
        </Txt>
      </Stack>
      {payment.status !== 'pending' && <Verdict item={payment} />}
    </>
  );
};

interface Props {
  id: string;
  open: boolean;
  onClose: () => void;
}

export const PaymentSheet = ({ id, open, onClose }: Props) => {
  const { t } = useTranslation();
  const { row, load } = useRow('paymentItems', id, { enabled: open });
  const [flagging, setFlagging] = useState(false);
  const reason = useReason(id);
  const rereadBalances = useRereadBalances();
  const close = () => {
    setFlagging(false);
    onClose();
  };
  const { allowed, decide, pending } = useDecision('decidePayment', () => {
    close();
    void rereadBalances();
  });
  useSeen('payment', id);

  const flagForm = (payment: PaymentItem) => (
    <ReasonForm
      reason={reason}
      suggestions={t('payments.reasons', { returnObjects: true })}
      submitLabel={t('payments.flag')}
      busy={pending.has(id)}
      onCancel={() => setFlagging(false)}
      onSubmit={text =>
        decide(
          payment,
          { decision: 'flagged', reason: text },
          t('payments.flagged'),
        )
      }
    />
  );

  const summary = (payment: PaymentItem) => {
    const from = payment.status;
    return (
      <>
        <Particulars payment={payment} load={load} />
        {allowed && from !== 'confirmed' ? (
          <Line wrap>
            {from === 'pending' && (
              <Button
                inRow
                look="softDanger"
                icon="flag-outline"
                label={t('payments.flag')}
                onPress={() => setFlagging(true)}
              />
            )}
            <Button
              inRow
              label={t('payments.confirm')}
              busy={pending.has(id)}
              onPress={() =>
                decide(
                  payment,
                  {
                    decision: 'confirmed',
                    from,
                    expectedAmountMinor: payment.amountMinor,
                  },
                  t('payments.confirmed'),
                )
              }
            />
          </Line>
        ) : (
          <Button look="soft" label={t('common.done')} onPress={close} />
        )}
      </>
    );
  };

  const asking = flagging && allowed;
  const content = asking ? flagForm : summary;
  return (
    <Sheet
      open={open}
      onClose={close}
      title={t(asking ? 'payments.whyFlag' : 'payments.one')}
      subtitle={row?.derived.student.fullName}
      titleHidden={!asking}
    >
      {row ? content(row) : <NoItem gone={row === null} load={load} />}
    </Sheet>
  );
};
