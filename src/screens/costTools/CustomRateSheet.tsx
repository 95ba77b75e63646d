import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { NumberField } from '../../components/forms/NumberField';
import type { TextFieldProps } from '../../components/forms/TextField';
import { Sheet } from '../../components/sheets/Sheet';
import type { CurrencyPair } from '../../domain/costTools/currencyPair';
import { MAX_AMOUNT } from '../../domain/money/decimal';
import { parsePositiveAmount, parseTypedAmount } from '../../domain/money/parseAmount';
import { useFormatter } from '../../providers/formatter';
import { useTheme } from '../../providers/theme';
import { OfferResult } from './OfferResult';
import { useExchangeOffer } from './useExchangeOffer';

/** Matches text such as `0.0`, which the next digit can make valid. */
const ZERO_PREFIX_PATTERN = /^0*[.,]?0*$/;

export function CustomRateSheet({
  pair,
  onClose,
}: {
  pair: CurrencyPair;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('costTools.offer.title')} onClose={onClose}>
      <CustomRateForm pair={pair} />
    </Sheet>
  );
}

function CustomRateForm({ pair }: { pair: CurrencyPair }): ReactNode {
  const { t } = useTranslation();
  const { formatRate } = useFormatter();
  const form = useExchangeOffer(pair);
  const [baseCode, quoteCode] = form.ratePair;

  return (
    <>
      <OfferField
        label={t('costTools.offer.amount')}
        value={form.amountText}
        code={form.exchangePair[0]}
        invertLabel={t('costTools.offer.invertExchange', { code: form.exchangePair[1] })}
        onChangeText={form.setAmountText}
        onInvert={form.invertExchange}
      />
      <OfferField
        autoFocus
        label={t('costTools.offer.rate')}
        prefix={<FieldUnit>{`1 ${baseCode} =`}</FieldUnit>}
        value={form.rateText}
        code={quoteCode}
        hint={
          form.marketRate
            ? t('costTools.offer.marketRate', { rate: formatRate(form.marketRate) })
            : t('costTools.offer.noMarketRate')
        }
        invertLabel={t('costTools.offer.invertRate', { code: quoteCode })}
        onChangeText={form.setRateText}
        onInvert={form.invertRate}
      />
      <OfferResult comparison={form.comparison} code={form.exchangePair[1]} />
    </>
  );
}

interface OfferFieldProps extends Pick<TextFieldProps, 'label' | 'prefix' | 'hint' | 'autoFocus'> {
  value: string;
  code: string;
  invertLabel: string;
  onChangeText(text: string): void;
  onInvert(): void;
}

function OfferField({ code, invertLabel, onInvert, ...props }: OfferFieldProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isEditing, setIsEditing] = useState(false);

  function getError(text: string): string | undefined {
    const isIncomplete = text === '' || (isEditing && ZERO_PREFIX_PATTERN.test(text));
    if (isIncomplete || parsePositiveAmount(text)) return undefined;
    const isTooLarge = parseTypedAmount(text)?.isGreaterThan(MAX_AMOUNT);
    return t(isTooLarge ? 'costTools.offer.tooLarge' : 'costTools.offer.invalid');
  }

  return (
    <NumberField
      {...props}
      error={getError(props.value)}
      enterKeyHint="done"
      onFocus={() => setIsEditing(true)}
      onBlur={() => setIsEditing(false)}
      suffix={
        <>
          <FieldUnit>{code}</FieldUnit>
          <IconButton
            icon="swap-horizontal"
            iconSize={20}
            color="accent"
            label={invertLabel}
            style={tw`-mr-2`}
            onPress={onInvert}
          />
        </>
      }
    />
  );
}

/** Scales less than the number, so that large text leaves the number its width. */
function FieldUnit({ children }: { children: string }): ReactNode {
  return (
    <Text color="textSecondary" maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}
