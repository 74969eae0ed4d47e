import { distance } from "fastest-levenshtein";
import { BREEDS, type Breed } from "./breeds";
import { fold } from "./words";

/** A breed's name, or one of its aliases. */
interface Label {
  breed: Breed;
  wordCount: number;
  /** Added to the label's score, and small enough to settle only a tie. */
  tieBreak: number;
}

/** A word, or neighbouring words run together, with the positions of the words that it covers. */
interface Term {
  text: string;
  positions: number[];
}

interface SearchIndex {
  alphabetical: Breed[];
  words: string[];
  terms: string[];
  placesByTerm: Map<string, { label: Label; positions: number[] }[]>;
}

// Room for a mix of two long names. The rest of a long paste is not read.
const MAX_CHARACTERS = 100;
const MAX_WORDS = 10;
/** The looser a kind of match, the more letters it takes to rule out chance. */
const MIN_LETTERS = { amongOtherWords: 3, inside: 4, oneTypo: 4, halfTypedTypo: 5, twoTypos: 7 };
const QUALITY = { exact: 1, halfTyped: 0.8, oneTypo: 0.7, inside: 0.6, guess: 0.5, none: 0 };
const MIX_WORDS = new Set(["mix", "mixed", "cross", "crossbreed", "breed", "and"]);

let lazyIndex: SearchIndex | undefined;

/** The breeds that the text may mean, best first. Blank text gives every breed, A to Z. */
export function searchBreeds(text: string): Breed[] {
  lazyIndex ??= buildIndex();
  const query = text.trim().slice(0, MAX_CHARACTERS);
  if (query === "") return [...lazyIndex.alphabetical];

  const scores = scoreBreeds(toWords(query).slice(0, MAX_WORDS), lazyIndex);
  return [...scores].sort(([, a], [, b]) => b - a).map(([breed]) => breed);
}

/** A breed scores by its best label: how much of the query it covers, and the query of it. */
function scoreBreeds(words: string[], index: SearchIndex): Map<Breed, number> {
  const coverage = new Map<Label, { ofQuery: number[]; ofLabel: number[] }>();
  for (const typed of toTerms(words)) {
    for (const [term, quality] of matchTerms(typed, index)) {
      for (const { label, positions } of index.placesByTerm.get(term) ?? []) {
        const covered = coverage.get(label) ?? { ofQuery: [], ofLabel: [] };
        keepBest(covered.ofQuery, typed.positions, quality);
        keepBest(covered.ofLabel, positions, quality);
        coverage.set(label, covered);
      }
    }
  }

  const scores = new Map<Breed, number>();
  const letters = words.join("").length;
  const lettersNeeded = Math.min(letters, MIN_LETTERS.amongOtherWords);
  coverage.forEach(({ ofQuery, ofLabel }, { breed, wordCount, tieBreak }) => {
    if (words.filter((_, at) => ofQuery[at]).join("").length < lettersNeeded) return;
    const lettersCovered = sum(words.map((word, at) => word.length * (ofQuery[at] ?? 0)));
    const score = lettersCovered / letters + sum(ofLabel) / wordCount + tieBreak;
    scores.set(breed, Math.max(score, scores.get(breed) ?? 0));
  });
  return scores;
}

function matchTerms({ text, positions }: Term, index: SearchIndex): [string, number][] {
  if (positions.length > 1) return [[text, QUALITY.exact]];
  const matching = (terms: string[], rate: typeof rateAsSpelled): [string, number][] =>
    terms.filter((term) => rate(text, term) > 0).map((term) => [term, rate(text, term)]);
  // A word that fits as spelled is no typo: "gold" should not bring up "Old English".
  const asSpelled = matching(index.words, rateAsSpelled);
  return asSpelled.length > 0 ? asSpelled : matching(index.terms, rateAsMistyped);
}

function rateAsSpelled(typed: string, term: string): number {
  if (term.startsWith(typed)) return term === typed ? QUALITY.exact : QUALITY.halfTyped;
  return typed.length >= MIN_LETTERS.inside && term.includes(typed) ? QUALITY.inside : QUALITY.none;
}

function rateAsMistyped(typed: string, term: string): number {
  if (typed.length < MIN_LETTERS.oneTypo) return QUALITY.none;
  if (term.startsWith(typed)) return rateAsSpelled(typed, term); // Only a space is missing.
  if (Math.abs(term.length - typed.length) <= 2) {
    const edits = distance(typed, term);
    // Swapped letters are two edits, but one slip of the thumb.
    const swapped = edits === 2 && sortLetters(typed) === sortLetters(term);
    if (edits === 1 || swapped) return QUALITY.oneTypo;
    if (edits === 2 && typed.length >= MIN_LETTERS.twoTypos) return QUALITY.guess;
  }
  const couldBeHalfTyped = typed.length >= MIN_LETTERS.halfTypedTypo && typed[0] === term[0];
  if (!couldBeHalfTyped) return QUALITY.none;
  const starts = [-1, 0, 1].map((extra) => term.slice(0, typed.length + extra));
  return starts.some((start) => distance(typed, start) === 1) ? QUALITY.guess : QUALITY.none;
}

function buildIndex(): SearchIndex {
  const placesByTerm: SearchIndex["placesByTerm"] = new Map();
  const allWords = new Set<string>();
  for (const breed of BREEDS) {
    for (const name of [breed.name, ...breed.aliases]) {
      const words = toWords(name);
      // Well-known breeds collect nicknames, so more aliases win. Then a name beats an alias.
      const tieBreak = (breed.aliases.length + (name === breed.name ? 0.5 : 0)) / 10_000;
      const label = { breed, wordCount: words.length, tieBreak };
      words.forEach((word) => allWords.add(word));
      for (const { text, positions } of toTerms(words)) {
        placesByTerm.set(text, [...(placesByTerm.get(text) ?? []), { label, positions }]);
      }
    }
  }
  // Sorted by plain keys, since localeCompare is slow on Hermes.
  const alphabetical = BREEDS.map((breed) => ({ breed, key: fold(breed.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ breed }) => breed);
  return { alphabetical, words: [...allWords], terms: [...placesByTerm.keys()], placesByTerm };
}

function toWords(text: string): string[] {
  return (fold(text).match(/[a-z0-9]+/g) ?? []).filter((word) => !MIX_WORDS.has(word));
}

/** Running words together forgives a stray or missing space: "grey hound", "bordercollie". */
function toTerms(words: string[]): Term[] {
  const positions = [...words.keys()];
  return positions.flatMap((first) =>
    positions.slice(first).map((last) => ({
      text: words.slice(first, last + 1).join(""),
      positions: positions.slice(first, last + 1),
    })),
  );
}

function keepBest(qualities: number[], positions: number[], quality: number): void {
  for (const at of positions) qualities[at] = Math.max(qualities[at] ?? 0, quality);
}

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
