import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { PageTitle, type PageTitleProps } from './PageTitle';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { type Refresh, useScrollProps } from './useScrollProps';

export interface ScreenProps extends ScreenFrameProps, PageTitleProps {
  refresh?: Refresh;
}

/** A scrolling page whose children are evenly spaced sections. */
export function Screen({
  title,
  subtitle,
  refresh,
  scrollViewRef,
  children,
  ...frameProps
}: ScreenProps & { scrollViewRef?: Ref<ScrollView> }): ReactNode {
  const scrollProps = useScrollProps({
    gap: SPACING.xl,
    hasFooter: Boolean(frameProps.footer),
    refresh,
  });
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView ref={scrollViewRef} {...scrollProps}>
        <PageTitle title={title} subtitle={subtitle} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
