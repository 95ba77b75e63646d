import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmTitle: string;
  /** Shown if `onConfirm` rejects. The default describes a failed write to the device. */
  errorMessage?: string;
  onConfirm(): void | Promise<void>;
  onClose(): void;
}

/** Asks before a destructive action. It closes on success and stays open on failure. */
export function ConfirmSheet({
  title,
  message,
  confirmTitle,
  errorMessage,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function runAction(): Promise<void> {
    setStatus('running');
    try {
      await onConfirm();
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {status === 'failed' && (
        <Banner tone="error" message={errorMessage ?? t('common.saveFailed')} />
      )}
      <Button
        variant="destructive"
        title={confirmTitle}
        isBusy={status === 'running'}
        onPress={runAction}
      />
      <Button variant="secondary" title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
