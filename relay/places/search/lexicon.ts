import type { PlaceKind } from "../../../src/types/trip";

// All of these are folded.

/** Each short form, then what it stands for. */
const SHORT_FORMS = `st saint street sankt station, ste sainte, sta santa station, sto santo, ft fort, mt mount mont,
  pt point port, hbf hauptbahnhof, hb hauptbahnhof, bf bahnhof, bhf bahnhof, jn junction, jct junction, jnc junction,
  stn station, rly railway, cantt cantonment, rd road, ave avenue, av avenue avenida, blvd boulevard, bd boulevard,
  ln lane, dr drive doctor doutor, sq square, hwy highway, str strasse, pl place platz, ctr centre center,
  centre center, intl international`
  .split(",")
  .map((forms) => forms.trim().split(" "));

/** Words that say what a place is. A rider may add them to its name, or leave them out. */
const KIND_WORDS: Partial<Record<PlaceKind, string[]>> = {
  station: `station stn railway rly rail train metro subway underground tube tram halt junction jn bahnhof bf bhf
    hauptbahnhof hbf gare estacion estacao stazione stasiun istasyonu вокзал станция метро`.split(/\s+/),
  stop: `bus stop stand station stn terminal terminus haltestelle busbahnhof arret parada paragem ponto fermata halte
    duragi остановка автовокзал`.split(/\s+/),
};

/** A long form counts from this many of its letters, so that "hauptb" already finds "Hbf". */
const LONG_FORM_LETTERS = 4;

export function otherFormsOf(word: string): string[] {
  const begins = (long: string): boolean =>
    long === word || (word.length >= LONG_FORM_LETTERS && long.startsWith(word));
  return SHORT_FORMS.flatMap(([short, ...long]) => (short === word ? long : long.some(begins) ? short : []));
}

export function kindsNamedBy(word: string): PlaceKind[] {
  return (Object.keys(KIND_WORDS) as PlaceKind[]).filter((kind) =>
    KIND_WORDS[kind]?.some((each) => each.startsWith(word)),
  );
}

export function isKindWord(word: string, kind: PlaceKind): boolean {
  return KIND_WORDS[kind]?.includes(word) ?? false;
}
