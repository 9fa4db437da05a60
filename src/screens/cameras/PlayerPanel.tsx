import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ScreenFooter } from '../../components/screen/ScreenFrame';
import { useScrollProps } from '../../components/screen/useScrollProps';
import { SPACING } from '../../theme/metrics';

/** The scrolling content below a camera's timeline, with its main button. */
export function PlayerPanel({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>): ReactNode {
  const { contentContainerStyle } = useScrollProps({
    gap: SPACING.md,
    hasFooter: true,
  });
  return (
    <>
      <ScrollView
        contentContainerStyle={[
          contentContainerStyle,
          { paddingTop: SPACING.xs },
        ]}
      >
        {children}
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </>
  );
}
