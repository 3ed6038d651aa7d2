import { format } from 'date-fns/format';

/** Formats `value` with grouped thousands. `Intl.NumberFormat` is slow on Hermes. */
export function formatNumber(value: number, decimalCount = 0): string {
  return value.toFixed(decimalCount).replace(/\d+/, groupThousands);
}

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a rounded volume without its unit. `null`, the ster value of logs, is a dash. */
export function formatVolume(volume: number | null): string {
  return volume === null ? '—' : formatNumber(volume, 3);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatDate(date: number | Date): string {
  return format(date, 'd MMM yyyy');
}

export function formatDateTime(date: number | Date): string {
  return format(date, 'd MMM yyyy, HH:mm');
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinLabels(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
