/** Reverses the write that returned it. */
export type Undo = () => void;
