/** HTML that is safe to insert as it is. Only the `html` tag creates it from variable text. */
export interface Html {
  source: string;
}

/** False, null and undefined render nothing. */
export type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Template tag that escapes every interpolated string. Attribute values must be in double quotes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { source: literals.map((literal, index) => literal + serializeValue(values[index])).join('') };
}

/** Escapes `text` and keeps its line breaks. */
export function renderMultiline(text: string): Html {
  return { source: serializeValue(text.trim()).replace(/\r\n?|\n/g, '<br>') };
}

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object'
    ? value.source
    : String(value).replace(/[&<>"]/g, character => ENTITIES[character] ?? character);
}
