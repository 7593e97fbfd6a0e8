import { createInstance } from "i18next";
import { wordAdvice } from "../src/i18n/adviceWords";
import en from "../src/i18n/locales/en.json";
import { phrasesFor } from "../src/i18n/phrases";
import { adviseRider, analyseTrip } from "../src/lib";
import { clockFor } from "../src/time/clock";

const english = createInstance();
void english.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** A trip's advice, and the very lines that Result shows for it in English. Its places are P0, P1 and so on. */
export function readResult(path, timing, trafficSide = null, zone = "UTC") {
  const outcome = analyseTrip(path, timing);
  const advice = adviseRider(outcome, trafficSide);
  const say = phrasesFor(english.t, "ltr");
  const clock = clockFor("en-GB", "h24", zone, Date.parse(timing.departureAt));
  const legs = outcome.legs.map(({ index }) => ({ from: { name: `P${index}` } }));
  const words = wordAdvice(advice, { ...outcome, legs }, { t: english.t, say, clock });
  const headline = say.headline({ side: outcome.analysis.overallSide, sunless: outcome.analysis.sunless });
  const staying = [
    headline,
    ...words.worth,
    words.hint,
    ...(words.offer ? [words.offer] : []),
    ...words.notes.map(({ text }) => text),
    ...words.reasons,
  ].join("\n");
  const moving = words.moves ? [words.moves.title, ...words.moves.steps].join("\n") : "";
  return { outcome, advice, words, clock, headline, staying, moving };
}
