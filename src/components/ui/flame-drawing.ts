/** Vela's mark, centred in a square of 100. The app and its icons are both drawn from this. */
export const FLAME = {
	viewBox: '0 0 100 100',
	body: 'M54 0C55 22 81 38 81 67C81 86 67 100 50 100C33 100 19 86 19 67C19 41 46 27 54 0Z',
	core: 'M50.5 59C54 68 63 74 63 84.5C63 92 57 97 50 97C43 97 37 92 37 84.5C37 74 46 68 50.5 59Z',
};
