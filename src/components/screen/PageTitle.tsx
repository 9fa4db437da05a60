import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Column } from '../Layout';

export interface PageTitleProps {
  title?: string;
  subtitle?: string;
}

export function PageTitle({ title, subtitle }: PageTitleProps): ReactNode {
  if (title === undefined) {
    return null;
  }
  return (
    <Column gap="xs">
      <AppText role="heading" variant="pageTitle">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="subtitle" color="muted">
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}
