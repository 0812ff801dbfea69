export const AIRLINE_ROWS = `QFA Qantas|VOZ Virgin Australia|JST Jetstar`;
