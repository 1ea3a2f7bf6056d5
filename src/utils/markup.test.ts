import { html } from './markup';

test('escapes interpolated text', () => {
  expect(html`${`<a href="x">'&`}`.source).toBe('&lt;a href=&quot;x&quot;&gt;&#39;&amp;');
});

test('embeds nested markup without escaping it twice', () => {
  expect(html`${['&', 1].map(text => html`<b>${text}</b>`)}`.source).toBe('<b>&amp;</b><b>1</b>');
});

test('omits absent values but keeps zero', () => {
  expect(html`${[false, null, undefined, 0]}`.source).toBe('0');
});
