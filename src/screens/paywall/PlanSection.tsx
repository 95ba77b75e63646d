import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { useTheme } from '../../providers/theme';
import { PlanPicker } from './PlanPicker';
import { RenewalTerms } from './RenewalTerms';
import type { PlansState } from './usePlans';

export function PlanSection({ state }: { state: PlansState }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();

  switch (state.status) {
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={tw`gap-2`}>
          <Skeleton style={tw`h-13 rounded-card`} />
          <Skeleton style={tw`h-16 rounded-card`} />
          <Skeleton style={tw`h-16 rounded-card`} />
          <Skeleton style={tw`h-16 rounded-card`} />
        </View>
      );
    case 'failed':
    case 'unsupported':
      return (
        <EmptyState
          illustration={state.status === 'failed' ? 'cloud-offline' : 'storefront'}
          title={t(`premium.${state.status}.title`)}
          message={t(`premium.${state.status}.message`)}
        />
      );
    case 'ready':
      return (
        <>
          <PlanPicker
            plans={state.plans}
            selectedPlan={state.selectedPlan}
            onSelect={state.selectPlan}
          />
          <RenewalTerms />
        </>
      );
  }
}
