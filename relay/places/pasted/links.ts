import { unescape } from "node:querystring";

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const pair = (before: string, between = ", ?"): RegExp =>
  new RegExp(`${before}${NUMBER}${between}${NUMBER}(?=$|[&#;,/?!_( ])`, "g");

type Site = {
  host: RegExp;
  /** Where the place's own position stands, the surest first. */
  pins: RegExp[];
  /** The middle of the view. It is used only if the link is about nothing else. */
  view?: RegExp;
  aboutSomething?: RegExp;
  lngFirst?: true;
};

/** Only known sites are read, as others may put the longitude first or shift their maps. */
const SITES: Site[] = [
  {
    host: /^geo:/,
    // Android writes "geo:0,0?q=" for a search.
    pins: [pair("[?&]q="), pair("^geo:(?![0.]+,[0.]+(?:$|\\?))")],
    aboutSomething: /;crs=(?!wgs84)/i,
  },
  {
    host: /(^|\.)google\.[a-z.]{2,6}$/,
    pins: [pair("!3d", "!4d"), pair("[?&](?:q|query)=(?:loc:)?"), pair("/(?:place|search)/")],
    view: pair("(?:/@|[?&](?:ll|center)=)"),
    aboutSomething: /\/(place|search)\/|[?&](q|query|cid)=/,
  },
  {
    host: /(^|\.)(openstreetmap|osm)\.org$/,
    pins: [pair("[?&]mlat=", "&mlon="), pair("[?&]query="), pair("[?&]lat=", "&lon=")],
    view: pair("map=[\\d.]+/", "/"),
    aboutSomething: /\/(node|way|relation|search)\b/,
  },
  {
    host: /^maps\.apple\.com$/,
    pins: [pair("[?&](?:coordinate|ll|q)=")],
    view: pair("[?&]center="),
    aboutSomething: /[?&](q|query|address)=/,
  },
  {
    host: /(^|\.)bing\.com$/,
    pins: [pair("sp=point\\.", "_")],
    view: pair("[?&]cp=", "~"),
    aboutSomething: /[?&](q|where1)=/,
  },
  { host: /(^|\.)waze\.com$/, pins: [pair("[?&](?:ll=|to=ll\\.)")] },
  { host: /(^|\.)here\.com$/, pins: [pair("/l/")] },
  {
    host: /(^|\.)yandex\.[a-z.]{2,6}$/,
    pins: [pair("[?&](?:pt|whatshere\\[point\\]|poi\\[point\\])=")],
    view: pair("[?&]ll="),
    aboutSomething: /\/(org|geo|house)\/|[?&]text=/,
    lngFirst: true,
  },
];

/** Directions hold several places. */
const DIRECTIONS = /\/dir\/|\/directions\b.*route=|[?&](daddr|rtext|rtp|destination)=/;

/** "latitude, longitude" from the link's own text. The link is never opened. */
export function coordinatesInLink(written: string): string | undefined {
  const link = unescape(written.replaceAll("+", " "))
    .replace(/^geo:/i, "geo:")
    .replace(/[.)>]+$/, "");
  const host = link
    .replace(/^https?:\/\//i, "")
    .split(/[/?#]/)[0]
    .toLowerCase();
  const site = SITES.find((each) => each.host.test(host));
  if (!site || DIRECTIONS.test(link) || (!site.view && site.aboutSomething?.test(link))) return undefined;

  const patterns = site.view && !site.aboutSomething?.test(link) ? [...site.pins, site.view] : site.pins;
  // The last, because Google keeps the place that was looked at before.
  const [, first, second] = patterns.flatMap((pattern) => [...link.matchAll(pattern)].slice(-1))[0] ?? [];
  return first && (site.lngFirst ? `${second}; ${first}` : `${first}; ${second}`);
}
