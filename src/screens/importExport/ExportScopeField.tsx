import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import type { LoadedPortfolio } from '../../store/portfolioStore';

const ALL_PORTFOLIOS = 'all';

interface ExportScopeFieldProps {
  portfolios: readonly LoadedPortfolio[];
  /** Undefined selects every portfolio. */
  value: LoadedPortfolio | undefined;
  onChange(portfolioId: string | undefined): void;
}

export function ExportScopeField({
  portfolios,
  value,
  onChange,
}: ExportScopeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('importExport.export.scope');
  const allLabel = t('importExport.export.allPortfolios');

  return (
    <>
      <SelectField label={label} value={value?.name ?? allLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          label={label}
          options={[
            { value: ALL_PORTFOLIOS, label: allLabel },
            ...portfolios.map(({ id, name, purchases }) => ({
              value: id,
              label: name,
              description: t('importExport.export.purchaseCount', { count: purchases.length }),
            })),
          ]}
          value={value?.id ?? ALL_PORTFOLIOS}
          onChange={(id) => onChange(id === ALL_PORTFOLIOS ? undefined : id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
