import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  type AlertFormError,
  alertFormSchema,
  type AlertFormValues,
} from '../../domain/alerts/alertForm';
import {
  createDefaultValues,
  createRuleValues,
  type FormContext,
} from '../../domain/alerts/alertFormValues';
import type { AlertRule, Pair } from '../../domain/alerts/alertRule';
import type { Decimal } from '../../domain/money/decimal';
import { getPairRate } from '../../domain/rates/convertAmount';
import { useFormatter } from '../../providers/formatter';
import { useRatesPerUsd } from '../../providers/selectors';

export interface AlertForm {
  values: AlertFormValues;
  context: FormContext;
  /** Null while `values` is invalid. */
  rule: AlertRule | null;
  /** The device's rate for the selected pair. */
  rate: Decimal | null;
  isDirty: boolean;
  isSubmitting: boolean;
  changeValues(changes: Partial<AlertFormValues>): void;
  getFieldError(name: keyof AlertFormValues): string | undefined;
  /** Calls `onValid` with the rule, or shows the errors beside their fields. */
  submitRule(onValid: (rule: AlertRule) => Promise<void>): Promise<void>;
}

export function useAlertForm(storedRule: AlertRule | undefined, defaultPair: Pair): AlertForm {
  const { t } = useTranslation();
  const context = { ratesPerUsd: useRatesPerUsd(), numberFormat: useFormatter().numberFormat };
  const { control, formState, handleSubmit, setValue } = useForm<
    AlertFormValues,
    unknown,
    AlertRule
  >({
    resolver: zodResolver(alertFormSchema),
    defaultValues: storedRule
      ? createRuleValues(storedRule, context)
      : createDefaultValues(defaultPair, context),
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const values = useWatch({ control }) as AlertFormValues;

  return {
    values,
    context,
    rule: alertFormSchema.safeParse(values).data ?? null,
    rate: getPairRate(values.base, values.quote, context.ratesPerUsd),
    isDirty,
    isSubmitting,
    changeValues(changes) {
      for (const [name, value] of Object.entries(changes)) {
        setValue(name as keyof AlertFormValues, value, {
          shouldDirty: true,
          shouldValidate: isSubmitted,
        });
      }
    },
    getFieldError: (name) =>
      errors[name] && t(`alerts.editor.errors.${errors[name].message as AlertFormError}`),
    // On a small phone, the keyboard covers the error below the field.
    submitRule: (onValid) => handleSubmit(onValid, () => Keyboard.dismiss())(),
  };
}
