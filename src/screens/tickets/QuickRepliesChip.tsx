import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';

export const QuickRepliesChip = ({
  onSelect,
}: {
  onSelect: (text: string) => void;
}) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="flash-outline"
        label={t('tickets.quick')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('tickets.quick')}
      >
        <Card rows>
          {t('tickets.quickReplies', { returnObjects: true }).map(text => (
            <Row
              key={text}
              title={text}
              onPress={() => {
                onSelect(text);
                setIsOpen(false);
              }}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
};
