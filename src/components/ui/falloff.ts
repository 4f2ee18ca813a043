const STEPS = 12;

/** Gradient stops for a light that fades as (1 − r²)³, and so has no visible edge. */
export const FALLOFF = Array.from({ length: STEPS + 1 }, (_, step) => {
	const offset = step / STEPS;
	return { offset, strength: (1 - offset ** 2) ** 3 };
});
