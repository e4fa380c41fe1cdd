import escapeHtml from 'escape-html';

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }

  toString() {
    return this.markup;
  }
}

/**
 * Template tag that escapes every interpolated value, except another `html` result. An array is
 * rendered item by item; null, undefined and false render nothing. `String(result)` is the markup.
 */
export function html(strings, ...values) {
  return new HtmlFragment(String.raw({ raw: strings }, ...values.map(renderValue)));
}

function renderValue(value) {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return escapeHtml(value);
}
