import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../providers/navigation';

interface AddPurchaseButtonProps {
  portfolioId: string;
  assetCode?: string;
  style?: StyleProp<ViewStyle>;
}

export function AddPurchaseButton({ style, ...params }: AddPurchaseButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      title={t('portfolios.addPurchase')}
      style={style}
      onPress={() => navigation.navigate('PurchaseEditor', params)}
    />
  );
}
