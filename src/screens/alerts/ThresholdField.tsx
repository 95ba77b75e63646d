import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { NumberField } from '../../components/forms/NumberField';
import { PresetRow } from './PresetRow';
import type { AlertForm } from './useAlertForm';

const PRESET_OPTIONS = ['1', '2', '5', '10'].map((value) => ({ value, label: `${value}%` }));

export function ThresholdField({ form }: { form: AlertForm }): ReactNode {
  const { t } = useTranslation();
  const changeText = (thresholdPct: string): void => form.changeValues({ thresholdPct });

  return (
    <>
      <NumberField
        label={t('alerts.editor.threshold')}
        value={form.values.thresholdPct}
        error={form.getFieldError('thresholdPct')}
        suffix={<Text color="textSecondary">%</Text>}
        onChangeText={changeText}
      />
      <PresetRow
        label={t('alerts.editor.presets')}
        options={PRESET_OPTIONS}
        value={form.values.thresholdPct}
        onChange={changeText}
      />
    </>
  );
}
