/** Without 0, O, 1, I and L, which are easily taken for each other. */
export const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** A typed or pasted code, without its spaces and dashes, in capitals. */
export const tidyCode = (text: string): string => text.toUpperCase().replace(/[^A-Z0-9]/g, "");
