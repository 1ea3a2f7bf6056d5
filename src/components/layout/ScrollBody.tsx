import { type ReactElement, type ReactNode, useContext, useRef } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

import { FooterHeightContext } from './Screen';
import { useContentStyle } from './useContentStyle';
import { useRefreshControl } from './useRefreshControl';

interface ScrollBodyProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Leaves room at the end for a FloatingButton. */
  hasFloatingButton?: boolean;
  /** Shows the end whenever the content grows, as a conversation does. */
  scrollsToEnd?: boolean;
  children: ReactNode;
}

/** The padded, scrolling content of a Screen. It keeps the focused field above the keyboard. */
export function ScrollBody({
  onRefresh,
  hasFloatingButton,
  scrollsToEnd,
  children,
}: ScrollBodyProps): ReactElement {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      onContentSizeChange={scrollsToEnd ? () => scrollView.current?.scrollToEnd() : undefined}
      bottomOffset={useContext(FooterHeightContext) + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[useContentStyle(hasFloatingButton), { gap: spacing.lg }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
