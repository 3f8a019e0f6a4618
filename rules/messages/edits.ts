/**
 * A new wording, with the lines that the agent added to the old one. Each goes before the line that
 * it stood before, or else last. Once an old line was changed nothing is carried, since a new line
 * may then be an old figure in other words.
 */
export function carryAddedLines(old: string, edited: string, worded: string) {
  const [oldLines, typed, lines] = [old.split('\n'), edited.split('\n'), worded.split('\n')];
  if (!oldLines.every((line) => typed.includes(line))) return worded;
  typed.forEach((line, at) => {
    if (line === '' || oldLines.includes(line)) return;
    const next = typed.slice(at).find((later) => later !== '' && oldLines.includes(later));
    const place = next === undefined ? -1 : lines.indexOf(next);
    lines.splice(place < 0 ? lines.length : place, 0, line);
  });
  return lines.join('\n');
}
