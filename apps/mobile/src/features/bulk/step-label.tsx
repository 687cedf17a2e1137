import type { ReactNode } from 'react';
import { Text } from '@/ui/text';

export function StepLabel({ stepNumber }: { stepNumber: 1 | 2 | 3 }): ReactNode {
  return (
    <Text variant="base" color="secondary">
      Step {stepNumber} of 3
    </Text>
  );
}
