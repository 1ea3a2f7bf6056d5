const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** HTML or SVG source that is safe to embed. Only `html` creates it. */
export interface Markup {
  readonly source: string;
}

export type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

/** A template tag that escapes every interpolated string, so text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}

function serializeValue(value: MarkupValue): string {
  if (value === false || value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object'
    ? value.source
    : String(value).replace(/[&<>"']/g, character => ENTITIES[character] ?? character);
}
