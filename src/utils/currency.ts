const templates = new Map<string, string>();

/** Returns zero in `currencyCode` as `languageTag` writes it, such as "$0" or "0 €". */
export function getCurrencyTemplate(currencyCode: string, languageTag: string): string {
  const cacheKey = `${languageTag} ${currencyCode}`;
  let template = templates.get(cacheKey);
  if (template === undefined) {
    const format = new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    template = format.format(0).replace(/\p{Nd}/u, '0');
    templates.set(cacheKey, template);
  }
  return template;
}

export function getCurrencySymbol(currencyCode: string, languageTag: string): string {
  return getCurrencyTemplate(currencyCode, languageTag).replace('0', '').trim();
}
