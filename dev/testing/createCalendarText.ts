/** Each argument is the properties of one VEVENT. */
export function createCalendarText(...events: string[][]): string {
  const lines = events.flatMap((properties) => ['BEGIN:VEVENT', ...properties, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR'].join('\r\n');
}
