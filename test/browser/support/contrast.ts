import type { Page } from '@playwright/test';

/** Photographs the page without its text, and compares each text's colour with every pixel behind it. */
export async function findLowestContrast(page: Page) {
	const ground = await page.screenshot({
		style: '* { -webkit-text-fill-color: transparent !important; text-decoration: none !important }',
	});

	return page.evaluate(async (png) => {
		const canvas = new OffscreenCanvas(innerWidth, innerHeight).getContext('2d', {
			willReadFrequently: true,
		});
		canvas.drawImage(
			await createImageBitmap(await (await fetch(`data:image/png;base64,${png}`)).blob()),
			0,
			0,
		);
		const linear = (value) =>
			value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4;
		const light = ([red, green, blue]) =>
			0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue) + 0.05;

		const found = [];
		const walker = document.createTreeWalker(
			document.querySelector('#root'),
			NodeFilter.SHOW_TEXT,
		);
		const range = document.createRange();
		while (walker.nextNode()) {
			range.selectNodeContents(walker.currentNode);
			const { x, y, width, height, right, bottom } = range.getBoundingClientRect();
			if (width < 1 || right > innerWidth || bottom > innerHeight) continue;
			const ink = light(
				getComputedStyle(walker.currentNode.parentElement)
					.color.match(/[\d.]+/g)
					.map(Number),
			);
			const { data } = canvas.getImageData(x, y, width, height);
			let ratio = Infinity;
			for (let at = 0; at < data.length; at += 4) {
				const behind = light(data.subarray(at, at + 3));
				ratio = Math.min(ratio, Math.max(ink, behind) / Math.min(ink, behind));
			}
			found.push({ ratio, text: walker.currentNode.textContent });
		}
		return found.sort((a, b) => a.ratio - b.ratio)[0];
	}, ground.toString('base64'));
}
