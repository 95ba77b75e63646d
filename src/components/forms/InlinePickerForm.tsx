import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../providers/formatter';
import { useTheme } from '../../providers/theme';
import type {
  InlinePickerProps,
  PickerOptions,
} from '../../services/dateTimePicker/DateTimePicker';
import { Button } from '../Button';

interface InlinePickerFormProps {
  InlinePicker: ComponentType<InlinePickerProps>;
  options: Omit<PickerOptions, 'onChange'>;
  onConfirm(value: Date): void;
}

/** Holds the value of an inline picker until the user confirms it. */
export function InlinePickerForm({
  InlinePicker,
  options,
  onConfirm,
}: InlinePickerFormProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { localeTag } = useFormatter();
  const [value, setValue] = useState(options.value);

  return (
    <>
      <InlinePicker
        {...options}
        value={value}
        localeTag={localeTag}
        theme={theme}
        onChange={setValue}
      />
      <Button title={t('common.done')} onPress={() => onConfirm(value)} />
    </>
  );
}
