import { knownZone } from "@team-mileage/domain";
import { zoneName } from "../platform/locale";

export { LOCALE, USES_24_HOURS } from "../platform/locale";

export const deviceTimeZone = () => knownZone(zoneName(), -new Date().getTimezoneOffset(), Date.now());
