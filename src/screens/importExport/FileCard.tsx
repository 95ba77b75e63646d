import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CardHeader } from './CardHeader';

export function FileCard({ name, status }: { name: string; status: string }): ReactNode {
  return (
    <Card>
      <CardHeader icon="document-text-outline" title={name} description={status} />
    </Card>
  );
}
