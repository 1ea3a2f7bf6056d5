import { addEmailBreakpoints, formatList, formatPercent, getInitials, matchesSearch } from './text';

test('an unfinished ratio never reads as 100%', () => {
  expect(formatPercent(0.998)).toBe('99%');
});

test('a list joins its last item with "and"', () => {
  expect(formatList(['Social', 'Artistic', 'Realistic'])).toBe('Social, Artistic and Realistic');
});

test.each([
  ['Élodie Akosua Mensah', 'ÉM'],
  ['李小明', '李'],
  ['𠮷田 花子', '𠮷花'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('search ignores case and accents', () => {
  expect(matchesSearch('Côte d’Ivoire', ' cote')).toBe(true);
});

test('an email address on its own line gets breakpoints', () => {
  expect(addEmailBreakpoints('a.b@example.org')).toBe('a\u200B.b\u200B@example\u200B.org');
});

test('a long email address in a sentence gets breakpoints', () => {
  expect(addEmailBreakpoints('Ask asantewaa@northgate.example.')).toBe(
    'Ask asantewaa\u200B@northgate\u200B.example.',
  );
});

test('a short email address in a sentence stays whole', () => {
  expect(addEmailBreakpoints('Ask a.b@example.org.')).toBe('Ask a.b@example.org.');
});
