import { html } from './html';

test('html escapes interpolated text', () => {
  expect(html`<p>${'<b>"A" & \'B\'</b>'}</p>`.text).toBe(
    '<p>&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt;</p>',
  );
});

test('html escapes a nested template once', () => {
  const child = html`<b>${'&'}</b>`;

  expect(html`<p>${child}</p>`.text).toBe('<p><b>&amp;</b></p>');
});

test('html escapes each item of nested arrays', () => {
  expect(html`<p>${['<', ['>']]}</p>`.text).toBe('<p>&lt;&gt;</p>');
});

test('html renders 0 but not false, null or undefined', () => {
  expect(html`<p>${[0, false, null, undefined]}</p>`.text).toBe('<p>0</p>');
});
