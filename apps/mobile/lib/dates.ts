import moment from 'moment';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the local calendar day of `date`. */
export function formatIsoDate(date: Date): string {
  return moment(date).format(ISO_DATE_FORMAT);
}

/** Returns local noon of `isoDate`, a time that exists on daylight-saving days too. */
export function parseIsoDate(isoDate: string): Date {
  return moment(isoDate, ISO_DATE_FORMAT, true).hour(12).toDate();
}

/** Returns false for a malformed date and for a day that does not exist, such as 2025-02-30. */
export function isIsoDate(text: string): boolean {
  const time = Date.parse(text);
  return !Number.isNaN(time) && new Date(time).toISOString().slice(0, 10) === text;
}

export function formatReferenceHeader(isoDate: string): string {
  return moment(parseIsoDate(isoDate)).format(`[Based on test of] ${ISO_DATE_FORMAT}`);
}
