// Takes the place of every CSS import: only Metro can compile one.
export {};
