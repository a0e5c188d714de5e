import { addDays, type DateRange, type LocalDate } from '../dates';

/** Returns the dates of `rows` with one more day at each end. `rows` must not be empty. */
export function getNearbyDateRange(rows: { date: LocalDate }[]): DateRange {
  const dates = rows.map(({ date }) => date);
  const firstDate = dates.reduce((earliest, date) => (date < earliest ? date : earliest));
  const lastDate = dates.reduce((latest, date) => (date > latest ? date : latest));
  return { firstDate: addDays(firstDate, -1), lastDate: addDays(lastDate, 1) };
}
