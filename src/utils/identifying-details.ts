const DETAILS = [
	/\w@[\w-]{1,63}\.[a-z]{2}/i,
	/(?:^|\s)@\w{2}/,
	/https?:\/\/|www\./i,
	/(?:\d[ ()-]{0,2}){9}/,
];

export function holdsIdentifyingDetail(text: string): boolean {
	return DETAILS.some((detail) => detail.test(text));
}
