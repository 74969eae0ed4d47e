export const MINUTE_MS = 60_000;

/** The server's clock as an instant, or one `offsetMs` away from it. */
export const instantNow = (offsetMs = 0): string => new Date(Date.now() + offsetMs).toISOString();
