export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
