/** A printed character. Baselines count up from the foot of the page. */
export interface Glyph {
  char: string;
  bbox: { x: number; width: number };
  baseline: number;
  fontSize: number;
}

export interface Span {
  left: number;
  right: number;
}

export interface Word extends Span {
  text: string;
}

/** Words with no more than a space between them. It is usually one cell, but tight cells run together. */
export interface Phrase extends Span {
  words: Word[];
}

export interface Line {
  y: number;
  size: number;
  phrases: Phrase[];
}

// In ems.
const KERNING = 0.14;
const WIDEST_SPACE = 0.5;
const SAME_BASELINE = 0.3;

interface Run extends Phrase {
  y: number;
  size: number;
}

const isRule = (char: string) => char === '|' || char === '│' || char === '\t';
const isSpace = (char: string) => char === ' ' || char === '\u00a0';

/** Glyphs in the order they were drawn, which keeps a long name apart from the date that it runs over. */
function runsOf(glyphs: Glyph[]) {
  const runs: Run[] = [];
  let run: Run | undefined;
  let word: Word | undefined;
  let [end, spaces] = [0, 0];
  for (const { char, bbox, baseline, fontSize } of glyphs) {
    const gap = (bbox.x - end) / fontSize;
    // In a typewriter font a space is as wide as any letter.
    const isWide =
      gap > WIDEST_SPACE && (gap > 0.65 || Math.abs(gap - bbox.width / fontSize) > 0.01);
    // A vowel sign is drawn back over its letter.
    const isBack = gap < -KERNING && (char < '\u0300' || gap < -1.5);
    if (run && (Math.abs(baseline - run.y) > SAME_BASELINE * fontSize || isBack || isWide))
      run = undefined;
    end = bbox.x + bbox.width;
    if (isSpace(char) || isRule(char)) {
      if (++spaces > 1 || isRule(char) || gap > KERNING) run = undefined;
      continue;
    }
    if (spaces > 0 && gap > KERNING) run = undefined;
    if (!run)
      runs.push((run = { left: bbox.x, right: end, y: baseline, size: fontSize, words: [] }));
    if (word && run.words.length > 0 && spaces === 0 && gap <= KERNING) word.text += char;
    else run.words.push((word = { text: char, left: bbox.x, right: end }));
    run.right = word.right = end = Math.max(end, word.right);
    spaces = 0;
  }
  return runs;
}

/** Rejoins what was drawn out of order, such as one string for each character. */
function phrasesOf(runs: Run[]) {
  const phrases: Phrase[] = [];
  for (const run of runs.sort((a, b) => a.left - b.left)) {
    const last = phrases.at(-1);
    const gap = last ? (run.left - last.right) / run.size : Infinity;
    if (!last || gap > WIDEST_SPACE || gap < -KERNING) phrases.push(run);
    else {
      const word = last.words.at(-1)!;
      if (gap <= KERNING)
        Object.assign(word, {
          right: run.words[0]!.right,
          text: word.text + run.words.shift()!.text,
        });
      last.words.push(...run.words);
      last.right = run.right;
    }
  }
  return phrases;
}

/** A page's glyphs as lines of phrases, from the top. */
export function linesOf(glyphs: Glyph[]): Line[] {
  const groups: Run[][] = [];
  for (const run of runsOf(glyphs).sort((a, b) => b.y - a.y)) {
    const group = groups.at(-1);
    if (group && group[0]!.y - run.y <= SAME_BASELINE * Math.min(run.size, group[0]!.size))
      group.push(run);
    else groups.push([run]);
  }
  return groups.map((runs) => ({ y: runs[0]!.y, size: runs[0]!.size, phrases: phrasesOf(runs) }));
}

export const textOf = ({ words }: Pick<Phrase, 'words'>) =>
  words.length === 1 ? words[0]!.text : words.map(({ text }) => text).join(' ');

export const lineText = (line: Line) => line.phrases.map(textOf).join(' ');

/** How far apart two spans are, or below zero, how far they overlap. */
export const distance = (a: Span, b: Span) => Math.max(a.left, b.left) - Math.min(a.right, b.right);

/** In ems, between the baselines of a line and one below it. */
export const drop = (above: Line, below: Line) =>
  (above.y - below.y) / Math.min(above.size, below.size);

/** A cell's next line follows a space, unless the line was broken after a dash or a stroke. */
export const joinWrapped = (start: string, rest: string) =>
  start === '' || rest === '' || /\S[-/]$/.test(start) ? start + rest : `${start} ${rest}`;
