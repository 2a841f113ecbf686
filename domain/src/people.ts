/** A work email as it identifies a person. */
export const tidyEmail = (text: string) => text.trim().toLowerCase();
