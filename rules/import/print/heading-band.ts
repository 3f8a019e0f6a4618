import { meaningOf } from '../headings';
import { distance, drop, joinWrapped, textOf, type Line, type Phrase, type Word } from './lines';

/** In ems. The lines of a wrapped heading are no further apart. */
const LINE_SPACING = 1.6;
const MOST_LINES = 7;
const LONGEST_HEADING_WORDS = 5;

const joined = (words: Word[]): Word => ({
  text: textOf({ words }),
  left: words[0]!.left,
  right: words.at(-1)!.right,
});
const countKnown = (headings: Word[]) => headings.filter(({ text }) => meaningOf(text)).length;

/** Cuts words into the longest known headings. Unknown words that stand together are one heading. */
function cutIntoHeadings(words: Word[]) {
  const headings: Word[] = [];
  for (let start = 0; start < words.length;) {
    let end = Math.min(words.length, start + LONGEST_HEADING_WORDS);
    while (end > start && !meaningOf(textOf({ words: words.slice(start, end) }))) end--;
    const last = headings.at(-1);
    if (end > start) headings.push(joined(words.slice(start, end)));
    else if (last && !meaningOf(last.text)) headings.push(joined([headings.pop()!, words[start]!]));
    else headings.push(words[start]!);
    start = Math.max(end, start + 1);
  }
  return headings;
}

/** Headings can be only a space apart. "Client Mobile" is still one, where another column is the client. */
function headingsOf(phrases: Phrase[]) {
  const taken = phrases.map((phrase) => meaningOf(textOf(phrase)));
  return phrases.flatMap(({ words }, index) => {
    if (taken[index]) return [joined(words)];
    const parts = cutIntoHeadings(words);
    const meanings = parts.map(({ text }) => meaningOf(text));
    const isSeveral =
      countKnown(parts) > 2 || meanings.every((meaning) => meaning && !taken.includes(meaning));
    return isSeveral ? parts : [joined(words)];
  });
}

/** The headings with another of their lines, unless a part of that line lies across two of them. */
function withLine(headings: Word[], line: Line, isAbove: boolean) {
  const merged = [...headings];
  const over = (part: Word) => merged.filter((heading) => distance(heading, part) < 0);
  for (const part of headingsOf(line.phrases)) {
    const [heading, another] = over(part);
    if (another) return undefined;
    if (!heading) merged.push(part);
    else {
      const [first, second] = isAbove ? [part.text, heading.text] : [heading.text, part.text];
      merged[merged.indexOf(heading)] = {
        text: joinWrapped(first, second),
        left: Math.min(heading.left, part.left),
        right: Math.max(heading.right, part.right),
      };
    }
  }
  return merged.sort((a, b) => a.left - b.left);
}

export interface HeadingBand {
  first: number;
  last: number;
  headings: Word[];
}

/**
 * The headings on this line, and on those around it where they wrap. Of the ways to take lines in,
 * the one that gives most known headings wins.
 */
export function bandAround(
  lines: Line[],
  seed: number,
  isWords: (index: number) => boolean
): HeadingBand {
  let best: HeadingBand = { first: seed, last: seed, headings: headingsOf(lines[seed]!.phrases) };
  const consider = (band: HeadingBand) => {
    const gain = countKnown(band.headings) - countKnown(best.headings);
    const isFuller =
      band.headings.length === best.headings.length &&
      band.last - band.first > best.last - best.first;
    if (gain > 0 || (gain === 0 && isFuller)) best = band;
  };
  const grown = ({ first, last, headings }: HeadingBand, isAbove: boolean) => {
    const index = isAbove ? first - 1 : last + 1;
    if (!isWords(index) || last - first + 1 >= MOST_LINES) return undefined;
    const gap = isAbove ? drop(lines[index]!, lines[first]!) : drop(lines[last]!, lines[index]!);
    const merged = gap <= LINE_SPACING && withLine(headings, lines[index]!, isAbove);
    return merged
      ? { first: Math.min(first, index), last: Math.max(last, index), headings: merged }
      : undefined;
  };
  for (let upper: HeadingBand | undefined = best; upper; upper = grown(upper, true)) {
    for (let band: HeadingBand | undefined = upper; band; band = grown(band, false)) consider(band);
  }
  return best;
}

/** Whether these head a table of policies. */
export const headsPolicies = (headings: Word[]) =>
  headings.length > 1 &&
  (countKnown(headings) > 3 || headings.some(({ text }) => meaningOf(text) === 'policyNo'));
