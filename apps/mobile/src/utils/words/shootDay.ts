import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** "6 January 2027". It is a day and no moment, so it reads the same in every time zone. */
export const shootDay = (shotOn: string): string =>
  format(parseISO(shotOn), "d MMMM yyyy");
