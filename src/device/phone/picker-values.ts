// The native pickers display a Date in the phone's zone. These conversions read and write only
// local fields, so the chosen wall-clock value is the same in every zone.

function padField(value: number): string {
  return String(value).padStart(2, '0');
}

/** A date-time string without an offset is parsed as local time. */
export function toLocalDate(date: string, time: string): Date {
  return new Date(`${date}T${time}:00`);
}

export function toDateValue(date: Date): string {
  return `${date.getFullYear()}-${padField(date.getMonth() + 1)}-${padField(date.getDate())}`;
}

export function toTimeValue(date: Date): string {
  return `${padField(date.getHours())}:${padField(date.getMinutes())}`;
}
