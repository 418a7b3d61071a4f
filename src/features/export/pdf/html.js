import escape from 'lodash/escape';

// Only the `html` tag creates Markup, so no string reaches a document unescaped.
class Markup {
  constructor(text) {
    this.text = text;
  }
}

function toMarkupText(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(toMarkupText).join('');
  }
  return value === false ? '' : escape(value);
}

/**
 * A template tag that escapes every value except the result of another `html` template.
 * Arrays are concatenated; false, null and undefined render nothing. The result has `text`.
 */
export function html(strings, ...values) {
  return new Markup(
    values.reduce(
      (text, value, index) => text + toMarkupText(value) + strings[index + 1],
      strings[0],
    ),
  );
}
