/** HH:mm as her region writes it: "18:00" or "6:00 PM". */
export function clockTime(time: string): string {
  return new Date(`1970-01-01T${time}:00Z`).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
}
