// A browser talks to the server that it was loaded from.
export const DEFAULT_SERVER = location.origin;
export const CAN_CHOOSE_SERVER = false;
