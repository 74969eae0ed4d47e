/**
 * Validation for the API and for forms. It has an entry of its own because zod is large, and the
 * app must not load it to show Today.
 */
export * from "./fields";
export * from "./invite";
export * from "./kinds";
export { scanResult } from "./scan";
export * from "./sync";
export * from "./typed";
export * from "./user";
