import { type ReactElement, type ReactNode, useContext, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

import { FooterHeightContext } from './Screen';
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

export const FLOATING_BUTTON_CLEARANCE = 96;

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
      contentContainerStyle={[styles.content, hasFloatingButton && styles.floatingButtonClearance]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
