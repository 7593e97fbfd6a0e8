const formats = new Map<string, Intl.NumberFormat>();

/** i18next's own formatter builds and keeps an `Intl.NumberFormat` for every value, and building one is slow. */
export function formatNumber(
  value: number,
  language: string | undefined,
  { useGrouping }: Intl.NumberFormatOptions,
): string {
  const key = `${language} ${useGrouping}`;
  // eslint-disable-next-line no-restricted-globals -- it keeps dates in src/time, and these are numbers
  const format = formats.get(key) ?? new Intl.NumberFormat(language, { useGrouping });
  formats.set(key, format);
  return format.format(value);
}
