// Supplies what the app's libraries expect of a phone and react-native-web lacks.
import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

BackHandler.addEventListener = () => ({ remove() {} });

// react-native-web always reports a screen reader.
AccessibilityInfo.isScreenReaderEnabled = async () => false;

// A phone has no address bar. Without this, React Navigation would rewrite the preview's URL to
// one that Metro cannot serve on reload.
history.pushState = () => {};
history.replaceState = () => {};
history.go = () => {};
