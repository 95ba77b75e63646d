import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useStoreActions, useStoreState } from '../../providers/stores';

interface PickFileButtonProps {
  title: string;
  variant?: 'primary' | 'secondary';
}

export function PickFileButton(props: PickFileButtonProps): ReactNode {
  const { pickImportFile } = useStoreActions('importExport');
  const isPickingFile = useStoreState('importExport', (state) => state.isPickingFile);
  return <Button isBusy={isPickingFile} onPress={pickImportFile} {...props} />;
}
