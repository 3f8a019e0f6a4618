import { distance, textOf, type Line, type Phrase, type Span, type Word } from './lines';
import { AMOUNT, ANY, DATE, expectationOf, MODE, POLICY_NO, shapeOf, WORDS } from './shapes';

export interface Column extends Span {
  heading: string;
  shape: number;
  isNeeded: boolean;
}

/** A value, or one word of it. */
export interface Token extends Word {
  shape: number;
  startsPhrase: boolean;
}

export const columnOf = ({ text, left, right }: Word): Column => ({
  heading: text,
  left,
  right,
  ...expectationOf(text),
});

/** A name that ends just where the next cell begins. */
const RUN_ON = /^(\D{3,}[^\d\s/.-]\.?)(\d[\d,./-]*|[YHQM]ly)$/;

function addWord(tokens: Token[], word: Word, startsPhrase: boolean) {
  const { text, left, right } = word;
  const shape = shapeOf(text);
  const [, name, value] = ((shape === 0 || text.endsWith('ly'))  && RUN_ON.exec(text)) || [];
  if (!name || !value) return void tokens.push({ text, left, right, shape, startsPhrase });
  const cut = left + ((right - left) * name.length) / text.length;
  tokens.push(
    { text: name, left, right: cut, shape: WORDS, startsPhrase },
    { text: value, left: cut, right, shape: shapeOf(value), startsPhrase: true }
  );
}

/** A phrase that is one value, such as 17 Jul 2019, stays whole. */
export function tokensOf({ phrases }: Line) {
  const tokens: Token[] = [];
  for (const phrase of phrases) {
    const { words, left, right } = phrase;
    const isOneValue = words.length > 1 && words.length < 4 && shapeOf(textOf(phrase)) & ~WORDS;
    if (isOneValue) addWord(tokens, { text: textOf(phrase), left, right }, true);
    else words.forEach((word, index) => addWord(tokens, word, index === 0));
  }
  return tokens;
}

const COST = {
  wrongShape: 5,
  unknownColumn: 0.3,
  /** Of two tokens in one cell, and of parting two that are only a space apart. */
  joinAcrossGap: 7,
  joinValues: 6,
joinWords: 1,
 partWords: 2.5,
 partValues: 0.3,
  skipNeeded: 3,
  skipOptional: 0.2,
  perEmAway: 0.15,
 mostAway: 1.5,
};

function costOfPlace(token: Token, column: Column, em: number) {
  const away = distance(token, column) / em;
  if (away <= 0) return 0;
  // Amounts are set to the right, where they can end nearer to the next heading than to their own.
  const isBefore = token.shape & AMOUNT && token.right < column.left;
  return Math.min(COST.mostAway, (isBefore ? 0.8 : 0) + away * COST.perEmAway);
}

/**
 * Each token's column. Columns come in the order of their headings, and the cheapest way through them
 * wins: shape counts most and place least, because a row printed as one string lines up with nothing.
 */
export function placeTokens(tokens: Token[], columns: Column[], em: number): number[] {
  const width = columns.length;
  const skipCost = columns.map(({ isNeeded }) => (isNeeded ? COST.skipNeeded : COST.skipOptional));
  const cameFrom = new Int16Array(tokens.length * width);
  let costs: number[] = [];
  tokens.forEach((token, index) => {
    const next: number[] = [];
const isWords = token.shape & (tokens[index - 1]?.shape ?? 0) & WORDS;
const parting = token.startsPhrase ? 0 : isWords ? COST.partWords : COST.partValues;
    // The cheapest way to have finished with every column before this one.
    let [entry, entryFrom] = [index === 0 ? 0 : Infinity, -1];
    for (let at = 0; at < width; at++) {
      const column = columns[at]!;
      const before = costs[at] ?? Infinity;
      const fit =
        column.shape === ANY
          ? COST.unknownColumn
          : token.shape & column.shape
            ? 0
            : COST.wrongShape;
      const join =
        before +
        (token.startsPhrase
          ? COST.joinAcrossGap
          : column.shape & WORDS && token.shape & WORDS ? 0 : column.shape & (WORDS | MODE) ? COST.joinWords : COST.joinValues);
      const start =
        entry < join
          ? entry + parting + costOfPlace(token, column, em)
          : Infinity;
      next.push(fit + Math.min(join, start));
      cameFrom[index * width + at] = start < join ? entryFrom : at;
      entry += skipCost[at]!;
      if (before <= entry) [entry, entryFrom] = [before, at];
    }
    costs = next;
  });

  let [at, least, skipped] = [0, Infinity, 0];
  for (let last = width - 1; last >= 0; skipped += skipCost[last--]!)
    if (costs[last]! + skipped <= least) [at, least] = [last, costs[last]! + skipped];
  const places: number[] = [];
  for (let index = tokens.length - 1; index >= 0; index--) {
    places[index] = at;
    at = cameFrom[index * width + at]!;
  }
  return places;
}

/** A row with a phrase for every column shows how wide each really is. */
export function widen(columns: Column[], phrases: Phrase[]) {
  if (phrases.length !== columns.length) return;
  const fits = (phrase: Phrase, at: number) =>
    phrase.left < (columns[at + 1]?.left ?? Infinity) &&
    phrase.right > (columns[at - 1]?.right ?? -Infinity);
  if (!phrases.every(fits)) return;
  phrases.forEach(({ left, right }, at) => {
    const column = columns[at]!;
    column.left = Math.max(Math.min(column.left, left), columns[at - 1]?.right ?? -Infinity);
    column.right = Math.min(Math.max(column.right, right), columns[at + 1]?.left ?? Infinity);
  });
}

const NOTE = /^\W*(?:(?:grand|sub|page|net)[ -]?)?totals?\b|(?:grand|page) ?total|page ?no|[a-z] ?:(?: |$)/i;

export const isNote = (text: string) => NOTE.test(text);

/** Whether a line is the main one of a row. One with a damaged number is too, so that it is reported. */
export function isRowLine(tokens: Token[], text: string, width: number) {
  const figures = tokens.filter(({ shape }) => shape !== ANY && shape & ~WORDS);
  const hasNumber = figures.some(({ shape }) => shape & POLICY_NO);
  if (hasNumber)
    return figures.length > 3
      ? !/^\W*(?:grand|page)? ?total\b.*:/i.test(text)
      : tokens.length > 1 && !isNote(text);
  return (
    figures.length >= Math.max(3, width / 2) &&
    figures.some(({ shape }) => shape & DATE) &&
    !isNote(text)
  );
}
