import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { NumberField } from '../../components/forms/NumberField';
import { SelectField } from '../../components/forms/SelectField';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import { changeTarget } from '../../domain/alerts/alertFormValues';
import { DIRECTIONS } from '../../domain/alerts/alertRule';
import { suggestTargetRate } from '../../domain/alerts/targetRate';
import { formatFieldText } from '../../domain/money/fieldText';
import { useTheme } from '../../providers/theme';
import { PresetRow } from './PresetRow';
import type { AlertForm } from './useAlertForm';

const PRESET_PERCENTAGES = [-5, -1, 1, 5];
// Scaled with the text, so that large text wraps the fields onto two lines.
const DIRECTION_WIDTH = 128;
const TARGET_WIDTH = 160;

export function TargetFields({ form }: { form: AlertForm }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { values, context, rate, changeValues } = form;
  const [isDirectionSheetOpen, setIsDirectionSheetOpen] = useState(false);
  const changeText = (text: string): void => changeValues(changeTarget(values, text, context));

  return (
    <>
      <View style={tw`flex-row flex-wrap gap-2.5`}>
        <SelectField
          label={t('alerts.editor.direction')}
          value={t(`alerts.directions.${values.direction}`)}
          containerStyle={[tw`grow`, { flexBasis: DIRECTION_WIDTH * fontScale }]}
          onPress={() => setIsDirectionSheetOpen(true)}
        />
        <NumberField
          label={t('alerts.editor.target')}
          value={values.targetRate}
          error={form.getFieldError('targetRate')}
          suffix={<Text color="textSecondary">{values.quote}</Text>}
          containerStyle={[tw`shrink grow-[4]`, { flexBasis: TARGET_WIDTH * fontScale }]}
          onChangeText={changeText}
        />
      </View>
      {rate && (
        <PresetRow
          label={t('alerts.editor.presets')}
          options={PRESET_PERCENTAGES.map((percentage) => ({
            label: `${percentage < 0 ? '−' : '+'}${Math.abs(percentage)}%`,
            value: formatFieldText(suggestTargetRate(rate, percentage), context.numberFormat),
          }))}
          value={values.targetRate}
          onChange={changeText}
        />
      )}
      {isDirectionSheetOpen && (
        <ChoiceSheet
          label={t('alerts.editor.direction')}
          options={DIRECTIONS.map((direction) => ({
            value: direction,
            label: t(`alerts.directions.${direction}`),
            description: t(`alerts.directionHints.${direction}`),
          }))}
          value={values.direction}
          onChange={(direction) => changeValues({ direction })}
          onClose={() => setIsDirectionSheetOpen(false)}
        />
      )}
    </>
  );
}
