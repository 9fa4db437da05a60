import type { ReactNode } from 'react';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="cardTitle">
      {title}
    </AppText>
  );
}
