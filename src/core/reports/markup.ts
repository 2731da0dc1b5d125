/** HTML source whose text content is already escaped. */
export type Markup = { source: string };

type MarkupValue = Markup | string | null | undefined | false | MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (!value) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value !== 'string') return value.source;
  return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. Prettier formats a tag of this name. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  };
}
