import { endOfDay } from 'date-fns/endOfDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroButton } from '../../components/Hero';
import { useDateTimePicker } from '../../components/forms/useDateTimePicker';
import { MIN_HISTORY_DATE } from '../../domain/history/chartRange';
import { getLocalDate, getLocalNoon } from '../../domain/time/calendarDate';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { useCurrentDate } from '../../providers/useCurrentDate';

export function PastDateButton(): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const { setPastDate } = useStoreActions('costTools');
  const pastDate = useStoreState('costTools', (state) => state.pastDate);
  const { openPicker, pickerSheet } = useDateTimePicker(t('costTools.past.title'), {
    mode: 'date',
    value: getLocalNoon(pastDate ?? currentDate),
    minimumDate: getLocalNoon(MIN_HISTORY_DATE),
    maximumDate: endOfDay(getLocalNoon(currentDate)),
    onChange(time) {
      const date = getLocalDate(time);
      setPastDate(date < currentDate ? date : null);
    },
  });

  return (
    <>
      <HeroButton
        icon="calendar-clear-outline"
        label={t('costTools.past.title')}
        {...(pastDate !== null && { color: 'onDark', background: 'darkCell' })}
        onPress={openPicker}
      />
      {pickerSheet}
    </>
  );
}
