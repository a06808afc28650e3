/** Markup that `html` has produced, and so inserts without escaping. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | false | Html | HtmlValue[];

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
