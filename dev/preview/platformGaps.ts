// Supplies what the app's libraries expect of a phone and react-native-web lacks.
import { AccessibilityInfo, Appearance, BackHandler, TextInput } from 'react-native';

Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

BackHandler.addEventListener = () => ({ remove() {} });

// react-native-web always reports a screen reader.
AccessibilityInfo.isScreenReaderEnabled = async () => false;

// react-native-web reads the media query that it listens to, and Chromium drops the change event
// of a query that was read since the change.
Appearance.getColorScheme = () =>
  matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';

// react-native-web has no findNodeHandle. bottom-sheet falls back to this property, or warns.
Object.defineProperty(HTMLElement.prototype, '_scrollRef', {
  get() {
    return this;
  },
});

// A phone has no address bar. Without this, React Navigation would rewrite the preview's URL to
// one that Metro cannot serve on reload.
history.pushState = () => {};
history.replaceState = () => {};
history.go = () => {};

// A browser sends a click after a mouse drag, where a phone sends no tap after a swipe.
const MAX_TAP_DISTANCE = 10;
let pointerDownX = 0;
addEventListener('pointerdown', event => (pointerDownX = event.clientX), { capture: true });
addEventListener(
  'click',
  event => {
    if (event.detail > 0 && Math.abs(event.clientX - pointerDownX) > MAX_TAP_DISTANCE) {
      event.stopPropagation();
    }
  },
  { capture: true },
);
