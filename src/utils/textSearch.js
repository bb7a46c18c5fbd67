import { visibleText } from "./text.js";

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f\ufe0f'’]/g;
const PUNCTUATION = /[\s!-/:-@[-`{-~‐-‧°®™·«»¡¿\u2212\u2600-\u27bf\u3001\u3002\ud800-\udfff]+/g;
const SPELLED_OUT = { ä: "ae", ö: "oe", ü: "ue" };

const fold = (text) =>
  visibleText(text)
    .toLowerCase()
    .normalize("NFKD")
    .replace(ACCENTS_AND_APOSTROPHES, "")
    .replace(/ß/g, "ss");

const wordsOf = (text) => fold(text).split(PUNCTUATION).filter(Boolean);

/** Every way that people type the words of `texts`: "US-05" as "us05" too, "Kölsch" as "koelsch". */
export function searchableText(texts) {
  const text = texts.join(" ").toLowerCase();
  const spelledOut = text.replace(/[äöü]/g, (letter) => SPELLED_OUT[letter]);
  const joined = text.replace(/[-./]/g, "");
  const split = text.replace(/([a-z])(\d)/g, "$1 $2");
  return ` ${wordsOf([...new Set([text, spelledOut, joined, split])].join(" ")).join(" ")} `;
}

/** Lower is better: an earlier tier wins, then a whole word over the start of one. */
function rankerOf(word) {
  const start = ` ${word.length > 3 ? word.replace(/s$/, "") : word}`;
  const whole = ` ${word} `;
  return (tiers) => {
    const tier = tiers.findIndex((text) => text.includes(start));
    return tier < 0 ? Infinity : tier * 2 + (tiers[tier].includes(whole) ? 0 : 1);
  };
}

/**
 * The items in which every word of the query starts a word, best match first.
 * `tiersOf` gives an item's `searchableText`s, the most telling first.
 */
export function rankedMatches(items, query, tiersOf) {
  const rankers = [...new Set(wordsOf(query))].map(rankerOf);
  if (rankers.length === 0) return items;
  const matches = [];
  for (const item of items) {
    const tiers = tiersOf(item);
    let rank = 0;
    for (let i = 0; i < rankers.length && rank < Infinity; i++) rank += rankers[i](tiers);
    if (rank < Infinity) matches.push({ item, rank });
  }
  return matches.sort((a, b) => a.rank - b.rank).map(({ item }) => item);
}
