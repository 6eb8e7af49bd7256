import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="caps" tone="accent">
        {title}
      </Text>
      {children}
    </Card>
  );
}
