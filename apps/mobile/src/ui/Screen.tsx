import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { HeaderShownContext, useHeaderHeight } from '@react-navigation/elements';
import { useContext, type ReactElement } from 'react';
import type { Edge } from 'react-native-safe-area-context';
import { PageLayout, type PageContentProps } from './PageLayout';

/** The root of every screen. It pads the edges that no header or tab bar covers. */
export function Screen(contentProps: PageContentProps): ReactElement {
  const headerHeight = useHeaderHeight();
  const hasHeader = useContext(HeaderShownContext);
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined;

  const safeAreaEdges: Edge[] = ['left', 'right'];
  if (!hasHeader) safeAreaEdges.push('top');
  if (!hasTabBar) safeAreaEdges.push('bottom');

  return <PageLayout {...contentProps} safeAreaEdges={safeAreaEdges} topOffset={hasHeader ? headerHeight : 0} />;
}
