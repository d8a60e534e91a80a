import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonForm, useReason } from '../../components/ReasonForm';
import { Sheet } from '../../components/Sheet';
import type { Outcome } from '../../hooks/useDecision';

interface Options<Item> {
  title: string;
  /** Identifies the item, because the sheet also opens from a list. */
  getSubtitle: (item: Item) => string;
  suggestions: string[];
  optional?: boolean;
  allowed: boolean;
  reject: (item: Item, reason: string) => Promise<Outcome>;
}

/** Asks for a reason in a sheet, then rejects. The sheet stays, with its text, if that fails. */
export const useRejection = <Item extends { id: string }>({
  title,
  getSubtitle,
  allowed,
  reject,
  ...form
}: Options<Item>) => {
  const { t } = useTranslation();
  const [item, setItem] = useState<Item>();
  const [stage, setStage] = useState<'closed' | 'open' | 'busy'>('closed');
  const reason = useReason(item?.id);
  const close = () => setStage('closed');

  const submit = async (chosen: Item, text: string) => {
    setStage('busy');
    const outcome = await reject(chosen, text);
    const next = outcome === 'failed' ? 'open' : 'closed';
    setStage(current => (current === 'busy' ? next : current));
  };

  return {
    askToReject: (chosen: Item) => {
      setItem(chosen);
      setStage('open');
    },
    sheet: item && (
      <Sheet
        open={allowed && stage !== 'closed'}
        onClose={close}
        title={title}
        subtitle={getSubtitle(item)}
      >
        <ReasonForm
          {...form}
          reason={reason}
          submitLabel={t('common.reject')}
          busy={stage === 'busy'}
          onSubmit={text => submit(item, text)}
          onCancel={close}
        />
      </Sheet>
    ),
  };
};
