import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Waits until nothing on the page has moved for a few frames. */
export async function settle(page: Page) {
	await page.evaluate(async () => {
		let [last, stillFrames] = ['', 0];
		while (stillFrames < 8) {
			await new Promise(requestAnimationFrame);
			const now = [...document.querySelectorAll('[role]')]
				.map((node) => node.getBoundingClientRect().top)
				.join();
			stillFrames = now === last ? stillFrames + 1 : 0;
			last = now;
		}
	});
}

export async function findAccessFaults(page: Page): Promise<string[]> {
	if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
	// axe cannot see through gradients and blur, so contrast is measured from screenshots instead.
	const { violations } = await page.evaluate<axe.AxeResults>(
		`axe.run({ resultTypes: ['violations'], rules: { 'color-contrast': { enabled: false } } })`,
	);
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Text that is off the side, in a system font or a bare key, and controls too small for a thumb. */
export function findLayoutFaults(page: Page): Promise<string[]> {
	return page.evaluate(() => {
		const faults = [];
		const walker = document.createTreeWalker(
			document.querySelector('#root'),
			NodeFilter.SHOW_TEXT,
		);
		const range = document.createRange();
		while (walker.nextNode()) {
			const { parentElement: holder, textContent } = walker.currentNode;
			const words = textContent.trim().slice(0, 40);
			if (words === '' || !holder.checkVisibility()) continue;
			range.selectNodeContents(walker.currentNode);
			const [text, box] = [range.getBoundingClientRect(), holder.getBoundingClientRect()];
			const isInStrip = holder.closest('[aria-pressed]') !== null;
			const isOff =
				Math.max(text.left, box.left) < -1 ||
				Math.min(text.right, box.right) > innerWidth + 1;
			if (isOff && !isInStrip) faults.push(`off the side: ${words}`);
			if (holder.scrollWidth > holder.clientWidth + 1) faults.push(`clipped: ${words}`);
			if (!/DMSerif|GoogleSans|LibreBask/.test(getComputedStyle(holder).fontFamily))
				faults.push(`system font: ${words}`);
			if (/^[a-z]\w+\.(?!com$)\w+$|\{\{/.test(words)) faults.push(`untranslated: ${words}`);
		}
		for (const control of document.querySelectorAll(
			'[role=button], [role=radio], [role=switch]',
		)) {
			const { offsetWidth, offsetHeight } = control as HTMLElement;
			if (
				control.checkVisibility() &&
				!control.closest('[aria-hidden=true]') &&
				Math.min(offsetWidth, offsetHeight) < 44
			) {
				faults.push(`small target: ${control.ariaLabel ?? control.textContent}`);
			}
		}
		for (const node of document.querySelectorAll('#root div')) {
			const isStrip = getComputedStyle(node).overflowX === 'auto';
			if (isStrip && node.scrollHeight > node.clientHeight + 1)
				faults.push(`squashed: ${node.textContent}`);
		}
		return faults;
	});
}
