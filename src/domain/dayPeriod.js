/** Returns 'morning', 'afternoon' or 'evening' for the local time of `timestamp`. */
export function getDayPeriod(timestamp) {
  const hour = new Date(timestamp).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
