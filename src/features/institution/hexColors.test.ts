import { parseHexColor } from './hexColors';

test.each(['#1A5E9A', '#1a5e9a', '1A5E9A', ' #1A5E9A '])('%j is normalized', text => {
  expect(parseHexColor(text)).toBe('#1A5E9A');
});

test.each(['', '#1A5', '#1A5E9AFF', '#1A5E9G', 'blue'])('%j is not a color', text => {
  expect(parseHexColor(text)).toBeNull();
});
