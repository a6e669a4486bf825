/** A comma can be the decimal separator, because some locales' keypads have no point. */
const POUNDS_PATTERN = /^£?\s*(\d{1,6}|\d{1,3},\d{3})(?:[.,](\d{0,2}))?$/;

const poundsFormat = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });

/** '£60.00': for totals. */
export function formatPrice(pence: number): string {
  return poundsFormat.format(pence / 100);
}

/** '£40' or '£37.50': for rates and summaries. */
export function formatShortPrice(pence: number): string {
  return formatPrice(pence).replace(/\.00$/, '');
}

/** Parses '40', '£40', '40.00' or '1,200' to pence. Returns null for any other form. */
export function parsePounds(text: string): number | null {
  const [, pounds, pence = ''] = POUNDS_PATTERN.exec(text.trim()) ?? [];
  if (pounds === undefined) return null;
  return Number(pounds.replace(',', '')) * 100 + Number(pence.padEnd(2, '0'));
}
