import { getCalendars, getLocales } from "expo-localization";

export const LOCALE = getLocales()[0].languageTag;

/** Phones have a switch for this that the locale does not show. */
export const USES_24_HOURS = getCalendars()[0].uses24hourClock ?? undefined;

/** Read each time, since a phone changes zone as it travels. */
export const zoneName = () => getCalendars()[0].timeZone;
