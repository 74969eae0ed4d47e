export type Line = [what: string, when: string];

// In rows of the smallest type, on Letter paper, below the heading and the charts.
const PAGE_ROWS = 36;
const KEPT_FOR_EACH_SECTION = 7;
const MOST_CHARACTERS = 600;

/** A cautious guess at how many printed rows a line takes, with the gap below it. */
export const rowsOf = ([what, when]: Line): number =>
  Math.ceil(Math.max(what.length / 68, when.length / 42)) + 0.4;

function shortened([what, when]: Line): Line {
  const characters = [...what.replace(/\s+/g, " ")];
  return [
    characters.slice(0, MOST_CHARACTERS).join("") +
      (characters.length > MOST_CHARACTERS ? "…" : ""),
    when,
  ];
}

/** Earlier sections get room first. One that doesn't fit whole says how much it left out. */
export function fitOnePage<Section extends { lines: Line[] }>(sections: Section[]): Section[] {
  let used = 0;
  return sections.map((section, index) => {
    const room = PAGE_ROWS - KEPT_FOR_EACH_SECTION * (sections.length - 1 - index);
    const lines: Line[] = [];
    for (const line of section.lines.map(shortened)) {
      if (used + rowsOf(line) > room) break;
      used += rowsOf(line);
      lines.push(line);
    }
    const leftOut = section.lines.length - lines.length;
    if (leftOut > 0) lines.push([`And ${leftOut} more in the journal`, ""]);
    return { ...section, lines };
  });
}
