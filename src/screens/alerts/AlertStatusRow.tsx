import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import type { Alert } from '../../domain/alerts/alert';
import { type AlertStatus, getAlertStatus } from '../../domain/alerts/alertStatus';
import { useTier } from '../../providers/selectors';
import { useTheme } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';
import { useStatusDetails } from './useStatusDetails';

const PAUSED_STYLE = { label: 'paused', icon: 'pause-circle', color: 'textSecondary' } as const;

const STYLE_BY_STATUS = {
  active: { label: 'active', icon: 'radio-button-on', color: 'gain' },
  targetPassed: { label: 'waiting', icon: 'hourglass-outline', color: 'accent' },
  unsynced: { label: 'unsynced', icon: 'cloud-offline-outline', color: 'accent' },
  fired: { label: 'fired', icon: 'checkmark-circle', color: 'textSecondary' },
  locked: { label: 'locked', icon: 'lock-closed', color: 'textSecondary' },
  paused: PAUSED_STYLE,
  permissionDenied: PAUSED_STYLE,
  pushUnavailable: PAUSED_STYLE,
} as const satisfies Record<AlertStatus, { label: string; icon: IconName; color: ColorName }>;

export function AlertStatusRow({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const status = getAlertStatus(alert, useTier());
  const { label, icon, color } = STYLE_BY_STATUS[status];
  const { detail, action, notes } = useStatusDetails(alert, status);

  return (
    <>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <View style={tw`min-h-touch shrink flex-row items-center gap-1.5 py-2.5`}>
          <Icon name={icon} size={16} color={color} />
          <Text variant="label" color={color} style={tw`shrink`}>
            {t(`alerts.status.${label}`)}
          </Text>
        </View>
        {action && <TextLink {...action} style={tw`shrink items-end py-3`} />}
        {detail && (
          <Text variant="detail" color="textSecondary" style={tw`shrink py-3`}>
            {detail}
          </Text>
        )}
      </View>
      {notes.map((note) => (
        <Text key={note} variant="detail" color="textSecondary" style={tw`-mt-1.5 mb-3`}>
          {note}
        </Text>
      ))}
    </>
  );
}
