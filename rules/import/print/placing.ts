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
  const [, name, value] = ((shape === 0 || text.endsWith('ly')) && RUN_ON.exec(text)) || [];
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
  skipNeeded: 1,
  skipOptional: 0.2,
  /** Of two tokens in one cell. */
  joinAcrossGap: 7,
  joinValues: 6,
  joinWordAndValue: 0.5,
  /** Of parting two tokens that are only a space apart. */
  part: 2.5,
  outsideColumn: 0.7,
  perEmAway: 0.1,
  mostAway: 2,
};
/** What place and spacing count for where rows do not line up under the headings. */
const LOOSE_WEIGHT = 0.1;

/** Whether dates and policy numbers stand under headings that expect them. */
export function isGrid(rows: Token[][], columns: Column[]) {
  let [under, astray] = [0, 0];
  for (const token of rows.slice(0, 12).flat()) {
    const shape = token.shape === ANY ? 0 : token.shape & (DATE | POLICY_NO);
    if (!shape) continue;
    if (columns.some((column) => column.shape & shape && distance(token, column) < 0)) under++;
    else astray++;
  }
  return (
    astray * 10 <= under &&
    rows.some((row) => row.some(({ startsPhrase }, at) => startsPhrase && at > 0))
  );
}

/** Text holds small numbers, as an address does, but seldom a date or a policy number. */
const isSingular = (shape: number) => shape !== ANY && (shape & (DATE | POLICY_NO)) > 0;

function costOfPlace(token: Token, column: Column, em: number) {
  const away = distance(token, column) / em;
  if (away <= 0) return 0;
  // Amounts are set to the right, where they can end nearer to the next heading than to their own.
  const isBefore = token.shape & AMOUNT && token.right < column.left;
  return Math.min(COST.mostAway, COST.outsideColumn * (isBefore ? 2 : 1) + away * COST.perEmAway);
}

/**
 * Each token's column. Columns come in the order of their headings, and the cheapest way through them
 * wins. Shape counts for more than place, because a row printed as one string lines up with nothing.
 */
export function placeTokens(tokens: Token[], columns: Column[], em: number, isInGrid: boolean) {
  const width = columns.length;
  const weight = isInGrid ? 1 : LOOSE_WEIGHT;
  const skipCost = columns.map(({ isNeeded }) => (isNeeded ? COST.skipNeeded : COST.skipOptional));
  const cameFrom: number[] = [];
  /** For each column, the least cost of the tokens so far with the last of them in it. */
  const costs = columns.map(() => Infinity);
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    const { shape, startsPhrase } = token;
    const before = tokens[index - 1]?.shape ?? 0;
    const isWords = shape & before & WORDS;

    const textJoin = isWords
      ? 0
      : isSingular(shape) || isSingular(before) || shape & before & AMOUNT
        ? COST.joinValues / 2
        : COST.joinWordAndValue;
    // The cheapest way to have finished with every column before this one.
    let entry = index === 0 ? 0 : Infinity;
    let entryFrom = -1;
    for (let at = 0; at < width; at++) {
      const column = columns[at]!;
      const stayed = costs[at]!;
      const join =
        stayed +
        (startsPhrase
          ? COST.joinAcrossGap
          : column.shape & (WORDS | (shape & before & MODE))
            ? textJoin
            : COST.joinValues);
      let start = Infinity;
      if (entry < join) {
        const place = costOfPlace(token, column, em);
        // Standing under its own heading sets a token apart, unless it is a name that has run over.
        const isParted = startsPhrase || (place === 0 && !isWords);
        start = entry + weight * place + (isParted ? 0 : COST.part * (isWords ? 1 : weight));
      }
      const fit =
        column.shape === ANY ? COST.unknownColumn : shape & column.shape ? 0 : COST.wrongShape;
      costs[at] = fit + (start < join ? start : join);
      cameFrom.push(start < join ? entryFrom : at);
      entry += skipCost[at]!;
      if (stayed <= entry) {
        entry = stayed;
        entryFrom = at;
      }
    }
  }

  let [at, least, skipped] = [0, Infinity, 0];
  for (let last = width - 1; last >= 0; skipped += skipCost[last--]!)
    if (costs[last]! + skipped <= least) [at, least] = [last, costs[last]! + skipped];
  const places = tokens.map(() => 0);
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

const NOTE =
  /^\W*(?:(?:grand|sub|page|net)[ -]?)?totals?\b|(?:grand|page) ?total|page ?no|[a-z] ?:(?: |$)/i;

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
