import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const ADVANCE_DELAY_MS = 250;

interface ItemNavigation {
  itemIndex: number;
  /** The index before the last `showItem`. */
  previousIndex: number;
  showItem(itemIndex: number): void;
  /** Shows the next item shortly, unless a screen reader is on or the candidate moves first. */
  scheduleAdvance(): Promise<void>;
}

export function useItemNavigation(initialIndex: number): ItemNavigation {
  const [itemIndex, setItemIndex] = useState(initialIndex);
  const [previousIndex, setPreviousIndex] = useState(initialIndex - 1);
  const advanceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(advanceTimer.current), [itemIndex]);

  async function scheduleAdvance(): Promise<void> {
    if (await AccessibilityInfo.isScreenReaderEnabled()) {
      return;
    }
    clearTimeout(advanceTimer.current);
    advanceTimer.current = setTimeout(
      () => setItemIndex(shownIndex => (shownIndex === itemIndex ? itemIndex + 1 : shownIndex)),
      ADVANCE_DELAY_MS,
    );
  }

  function showItem(index: number): void {
    setPreviousIndex(itemIndex);
    setItemIndex(index);
  }

  return { itemIndex, previousIndex, showItem, scheduleAdvance };
}
