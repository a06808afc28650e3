/** Markup that `html` has produced, and so inserts without escaping. */
export interface Html {
  markup: string;
}

export type HtmlValue = string | number | false | Html | HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: HtmlValue): string {
  if (value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object' ? value.markup : escapeText(String(value));
}

/** A template tag that escapes strings, concatenates arrays and omits `false`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}

export function renderHeaderRow(labels: string[]): Html {
  return html`<tr>
    ${labels.map((label) => html`<th scope="col">${label}</th>`)}
  </tr>`;
}

export function renderTableRow(label: HtmlValue, cells: HtmlValue[]): Html {
  return html`<tr>
    <th scope="row">${label}</th>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

/** Isolates the user's `text`, so that a right-to-left script does not reorder its neighbors. */
export function renderUserText(text: string): Html {
  return html`<bdi>${text}</bdi>`;
}
