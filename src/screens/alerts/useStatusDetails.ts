import { useTranslation } from 'react-i18next';
import { type Alert, MAX_ALERT_COUNT } from '../../domain/alerts/alert';
import type { AlertStatus } from '../../domain/alerts/alertStatus';
import { getTargetDistance, getTargets } from '../../domain/alerts/targetRate';
import { getPairRate } from '../../domain/rates/convertAmount';
import { addCalendarDays, getLocalDate } from '../../domain/time/calendarDate';
import { useFormatter } from '../../providers/formatter';
import { useCurrentTime, useIsOnline, useRatesPerUsd } from '../../providers/selectors';
import { useAlertActions } from './useAlertActions';
import { useRuleText } from './useRuleText';

const DISTANCE_DECIMALS = 1;

/** `detail` or `action` stands beside the status label, and `notes` below it. */
interface StatusDetails {
  detail?: string;
  action?: { title: string; onPress(): void };
  notes: string[];
}

export function useStatusDetails(alert: Alert, status: AlertStatus): StatusDetails {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { explainPassedTarget } = useRuleText();
  const { enableNotifications, retrySync, unlockAlert } = useAlertActions();
  const currentTime = useCurrentTime();
  const isOnline = useIsOnline();
  const { rule, lastFiredAt, syncError } = alert;
  const rate = getPairRate(rule.base, rule.quote, useRatesPerUsd());
  const targets = getTargets(rule, alert.refRate);

  function describeRate(): string | undefined {
    if (!rate) return undefined;
    const rateText = formatter.formatRate(rate);
    const distance = status === 'active' && getTargetDistance(rate, targets);
    if (!distance) return t('alerts.rate.current', { rate: rateText });
    return t('alerts.rate.distance', {
      rate: rateText,
      distance: formatter.formatPercent(distance, DISTANCE_DECIMALS),
    });
  }

  function describeTime(time: Date): string {
    const currentDate = getLocalDate(currentTime);
    const values = { time: formatter.formatTime(time) };
    if (getLocalDate(time) === currentDate) return t('alerts.firing.today', values);
    if (getLocalDate(time) === addCalendarDays(currentDate, -1))
      return t('alerts.firing.yesterday', values);
    return formatter.formatDateTime(time, currentTime);
  }

  const notes = lastFiredAt
    ? [t('alerts.firing.last', { time: formatter.formatDateTime(lastFiredAt, currentTime) })]
    : [];

  switch (status) {
    case 'active':
    case 'paused':
      return { detail: describeRate(), notes };
    case 'fired':
      return { detail: lastFiredAt ? describeTime(lastFiredAt) : undefined, notes: [] };
    // The device's older rate is omitted, because it may contradict the server's.
    case 'targetPassed':
      return { notes: [...targets.map(explainPassedTarget), ...notes] };
    case 'locked':
      return { action: { title: t('alerts.unlock'), onPress: () => unlockAlert(alert) }, notes };
    case 'permissionDenied':
      return {
        action: { title: t('alerts.enableNotifications'), onPress: enableNotifications },
        notes,
      };
    case 'pushUnavailable':
      return { detail: describeRate(), notes: [t('alerts.pushUnavailable'), ...notes] };
    case 'unsynced':
      if (!isOnline) return { detail: describeRate(), notes: [t('alerts.offline'), ...notes] };
      if (!syncError) return { detail: describeRate(), notes };
      return {
        action:
          syncError === 'throttled' ? undefined : { title: t('common.retry'), onPress: retrySync },
        notes: [t(`alerts.syncErrors.${syncError}`, { limit: MAX_ALERT_COUNT }), ...notes],
      };
  }
}
