import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../providers/theme';
import { AmountText } from './AmountText';
import { AssetIcon } from './AssetIcon';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** The outlined button that stands beside an amount field and opens the currency picker. */
export function CurrencyCard({
  code,
  style,
  ...props
}: TouchableProps & { code: string }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={t('common.changeCurrency', { code })}
      style={[
        tw`min-h-control w-33 flex-row items-center rounded-field border border-border bg-card px-3`,
        style,
      ]}
      {...props}
    >
      <AssetIcon code={code} size={32} />
      <AmountText variant="bodyStrong" style={tw`ml-2 flex-1`}>
        {code}
      </AmountText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}
