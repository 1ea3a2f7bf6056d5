import { type ReactElement, type ReactNode, useState } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Row, type SheetAction } from '@/components';
import { useTheme } from '@/hooks/useTheme';

import { ActionBar } from './ActionBar';

const ACTION_WIDTH = 64;

/** Reveals `actions` on a swipe to the left. The row's menu must offer them too. */
export function SwipeRow({
  actions,
  children,
}: {
  actions: readonly SheetAction[];
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    const closingActions = actions.map(action => ({
      ...action,
      onPress: () => {
        swipeable.close();
        action.onPress();
      },
    }));
    return (
      <Row aria-hidden={!isOpen} align="stretch">
        <ActionBar
          actions={closingActions}
          style={{ backgroundColor: colors.background, width: ACTION_WIDTH * actions.length }}
        />
      </Row>
    );
  }

  return (
    <Swipeable
      enabled={actions.length > 0}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
    </Swipeable>
  );
}
