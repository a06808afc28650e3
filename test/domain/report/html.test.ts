import { html } from '@/domain/report/html';

test('escapes the markup characters of a string', () => {
  expect(html`<p>${`<b>&"'`}</p>`.markup).toBe('<p>&#60;b&#62;&#38;&#34;&#39;</p>');
});

test('escapes the string in a nested template once', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&#38;</b></p>');
});

test('escapes and concatenates the items of an array', () => {
  expect(html`${['<', [html`<br />`, 1]]}`.markup).toBe('&#60;<br />1');
});

test('omits false and keeps 0', () => {
  expect(html`${false}${0}`.markup).toBe('0');
});
