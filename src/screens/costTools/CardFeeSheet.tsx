import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { NumberField } from '../../components/forms/NumberField';
import { Sheet } from '../../components/sheets/Sheet';
import {
  MAX_FEE_DECIMALS,
  MAX_FEE_PERCENTAGE,
  parseFeePercentage,
} from '../../domain/costTools/cardFee';
import { Decimal } from '../../domain/money/decimal';
import { formatFieldText } from '../../domain/money/fieldText';
import { useFormatter } from '../../providers/formatter';
import { useStoreActions, useStoreState } from '../../providers/stores';

export function CardFeeSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('costTools.fee.title')} onClose={onClose}>
      <CardFeeForm onDone={onClose} />
    </Sheet>
  );
}

function CardFeeForm({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const { numberFormat } = useFormatter();
  const { setCardFee } = useStoreActions('costTools');
  const cardFee = useStoreState('costTools', (state) => state.cardFee);
  const [text, setText] = useState(
    cardFee ? formatFieldText(new Decimal(cardFee.percentage), numberFormat) : '',
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const percentage = parseFeePercentage(text);
  const limits = { maximum: MAX_FEE_PERCENTAGE, decimals: MAX_FEE_DECIMALS };

  function submitFee(): void {
    setIsSubmitted(true);
    if (!percentage) return;
    setCardFee({ percentage: percentage.toFixed(), isOn: true });
    onDone();
  }

  return (
    <>
      <Text variant="detail" color="textSecondary">
        {t('costTools.fee.message')}
      </Text>
      <NumberField
        autoFocus={cardFee === null}
        label={t('costTools.fee.fieldLabel')}
        value={text}
        suffix={<Text color="textSecondary">%</Text>}
        error={isSubmitted && !percentage ? t('costTools.fee.invalid', limits) : undefined}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitFee}
      />
      <Button
        title={t(cardFee?.isOn ? 'common.save' : 'costTools.fee.turnOn')}
        onPress={submitFee}
      />
      {cardFee?.isOn && (
        <Button
          variant="secondary"
          title={t('costTools.fee.turnOff')}
          onPress={() => {
            setCardFee({ ...cardFee, isOn: false });
            onDone();
          }}
        />
      )}
    </>
  );
}
