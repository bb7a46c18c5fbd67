import { format } from "date-fns/format";

export const dateText = (instant) => format(instant, "d MMM yyyy");

export const dateTimeText = (instant) => format(instant, "d MMM yyyy, HH:mm");
