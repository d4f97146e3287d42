/**
 * Offers what the user pastes to `take`, which returns whether it did. Phones give pasted text to
 * the field alone, so whatever this leads to also needs a control.
 */
export const usePaste: (take: (text: string) => boolean) => void = () => undefined;
