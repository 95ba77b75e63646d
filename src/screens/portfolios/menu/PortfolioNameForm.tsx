import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import {
  getPortfolioNameError,
  normalizePortfolioName,
} from '../../../domain/portfolio/portfolioName';
import { MAX_PORTFOLIO_NAME_LENGTH } from '../../../domain/portfolio/purchase';
import { usePortfolios } from '../usePortfolios';

interface PortfolioNameFormProps {
  /** Empty for a new portfolio. */
  currentName?: string;
  submitTitle: string;
  /** If it rejects, the form shows the failure and keeps the name. */
  onSubmit(name: string): Promise<void>;
}

export function PortfolioNameForm({
  currentName = '',
  submitTitle,
  onSubmit,
}: PortfolioNameFormProps): ReactNode {
  const { t } = useTranslation();
  const otherNames = usePortfolios()
    ?.map(({ name }) => name)
    .filter((name) => name !== currentName);
  const schema = z.object({
    name: z.string().superRefine((name, context) => {
      const error = getPortfolioNameError(name, otherNames);
      if (!error) return;
      context.addIssue(t(`portfolios.name.errors.${error}`, { limit: MAX_PORTFOLIO_NAME_LENGTH }));
    }),
  });
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: currentName },
    resolver: zodResolver(schema),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const { ref, value, onChange } = field;
  const { errors, isSubmitting } = formState;
  const submitName = handleSubmit(({ name }) =>
    onSubmit(normalizePortfolioName(name)).catch(() =>
      setError('root', { message: t('common.saveFailed') }),
    ),
  );

  return (
    <>
      <TextField
        ref={ref}
        autoFocus
        label={t('portfolios.name.label')}
        placeholder={t('portfolios.name.placeholder')}
        enterKeyHint="done"
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onSubmitEditing={isSubmitting ? undefined : submitName}
      />
      {errors.root?.message && <Banner tone="error" message={errors.root.message} />}
      <Button title={submitTitle} isBusy={isSubmitting} onPress={submitName} />
    </>
  );
}
