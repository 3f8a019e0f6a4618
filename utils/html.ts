/** Markup that `html` built, and so is safe to place in a document. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlPart = Html | string | number | null | undefined | false | HtmlPart[];

function render(part: HtmlPart): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(render).join('');
  if (part === null || part === undefined || part === false) return '';
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose every inserted value stays text, unless `html` built it. */
export const html = (markup: TemplateStringsArray, ...parts: HtmlPart[]) =>
  new Html(markup.map((piece, index) => piece + render(parts[index])).join(''));
