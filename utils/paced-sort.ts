import { chunksOf, type Pace } from './pacing';

const AT_ONCE = 2000;

async function merged(a: string[], b: string[], pace: Pace) {
  const all: string[] = [];
  let [inA, inB] = [0, 0];
  while (inA < a.length && inB < b.length) {
    all.push(a[inA]! <= b[inB]! ? a[inA++]! : b[inB++]!);
    if (all.length % AT_ONCE === 0) await pace(0);
  }
  return all.concat(a.slice(inA), b.slice(inB));
}

/** As `sort`, but lets the screen draw. Strings sort without a callback, which matters on Hermes. */
export async function sortedTexts(texts: readonly string[], pace: Pace) {
  const runs: string[][] = [];
  for (const chunk of chunksOf(texts, AT_ONCE)) {
    runs.push(chunk.sort());
    await pace(0);
  }
  while (runs.length > 1) runs.push(await merged(runs.shift()!, runs.shift()!, pace));
  return runs[0] ?? [];
}
