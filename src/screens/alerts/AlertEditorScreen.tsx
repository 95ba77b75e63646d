import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { DiscardChangesGuard } from '../../components/forms/DiscardChangesGuard';
import { TimeField } from '../../components/forms/TimeField';
import { ALERT_TYPES } from '../../domain/alerts/alertRule';
import type { StackScreenProps } from '../../providers/navigation';
import { useTheme } from '../../providers/theme';
import { AlertStatusRow } from './AlertStatusRow';
import { DeleteAlertSheet } from './DeleteAlertSheet';
import { PairFields } from './PairFields';
import { PairRateCard } from './PairRateCard';
import { RuleExplanation } from './RuleExplanation';
import { TargetFields } from './TargetFields';
import { ThresholdField } from './ThresholdField';
import { useAlertEditor } from './useAlertEditor';

export function AlertEditorScreen({ route }: StackScreenProps<'AlertEditor'>): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { alert, form, hasChanges, saveError, submitForm } = useAlertEditor(route.params);
  const { values, rule, changeValues } = form;
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <StackScreen
      title={t(route.params.alertId ? 'alerts.editor.editTitle' : 'alerts.editor.newTitle')}
      exitAction="close"
      footer={
        <>
          {saveError && <Banner tone="error" message={saveError} />}
          <Button
            title={t(
              alert && alert.state !== 'active'
                ? 'alerts.editor.saveAndResume'
                : 'alerts.editor.save',
            )}
            isBusy={form.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent contentContainerStyle={tw`pt-0`}>
        {alert && (
          <Card style={tw`py-0`}>
            <AlertStatusRow alert={alert} />
          </Card>
        )}
        <PairFields form={form} />
        <SegmentedControl
          label={t('alerts.editor.type')}
          options={ALERT_TYPES.map((type) => ({ value: type, label: t(`alerts.types.${type}`) }))}
          value={values.type}
          onChange={(type) => changeValues({ type })}
        />
        {values.type === 'once' && <TargetFields form={form} />}
        {values.type === 'percent' && <ThresholdField form={form} />}
        {values.type === 'daily' && (
          <TimeField
            label={t('alerts.editor.time')}
            hint={t('alerts.editor.timeHint')}
            value={values.timeOfDay}
            onChange={(timeOfDay) => changeValues({ timeOfDay })}
          />
        )}
        {rule && <RuleExplanation rule={rule} rate={form.rate} />}
        <PairRateCard pair={values} rule={rule} rate={form.rate} />
        {alert && (
          <Button
            variant="destructive"
            icon="trash-outline"
            title={t('alerts.delete.action')}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )}
      </ScrollContent>
      {alert && isDeleteSheetOpen && (
        <DeleteAlertSheet alert={alert} onClose={() => setIsDeleteSheetOpen(false)} />
      )}
      <DiscardChangesGuard hasChanges={hasChanges} />
    </StackScreen>
  );
}
