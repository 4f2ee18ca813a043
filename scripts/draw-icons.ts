import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { FALLOFF } from '@/components/ui/falloff';
import { FLAME } from '@/components/ui/flame-drawing';

import { CHROMIUM_FLAGS, findChromium } from './find-chromium';

const STYLES = readFileSync('src/global.css', 'utf8');

function color(token: string): string {
	const value = new RegExp(`--color-${token}: (#\\w+);`).exec(STYLES)?.[1];
	if (!value) throw new Error(`global.css has no colour named ${token}.`);
	return value;
}

/** A soft light in the shape of the ellipse that `attributes` describe. */
function halo(token: string, peak: number, attributes: string): string {
	const stops = FALLOFF.map(
		({ offset, strength }) =>
			`<stop offset="${offset}" stop-color="${color(token)}" stop-opacity="${peak * strength}"/>`,
	);
	return `<radialGradient id="${token}">${stops.join('')}</radialGradient>
		<ellipse ${attributes} fill="url(#${token})"/>`;
}

function scaled(scale: number, drawing: string): string {
	return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>`;
}

const SKY = `<rect width="100" height="100" fill="${color('night-end')}"/>
	${halo('aurora-1', 0.46, 'cx="18" cy="12" rx="85" ry="40" transform="rotate(-28 18 12)"')}
	${halo('aurora-2', 0.5, 'cx="100" cy="72" rx="70" ry="60"')}
	${halo('aurora-3', 0.3, 'cx="8" cy="104" rx="65" ry="48"')}`;

const LIT_FLAME = `${halo('flame-base', 0.36, 'cx="50" cy="58" rx="90" ry="90"')}
	<linearGradient id="flame" x2="0" y2="1">
		<stop stop-color="${color('flame-tip')}"/>
		<stop offset="1" stop-color="${color('flame-base')}"/>
	</linearGradient>
	<path d="${FLAME.body}" fill="url(#flame)"/>
	<path d="${FLAME.core}" fill="${color('flame-core')}"/>`;

// Android reads only the alpha of a themed or notification icon.
const SILHOUETTE = `<path d="${FLAME.body}${FLAME.core}" fill="white" fill-rule="evenodd"/>`;
const TILE = `<rect width="100" height="100" rx="22" fill="${color('night-end')}"/>`;

// A launcher may crop an adaptive icon to its central 61%.
const IMAGES = [
	{ name: 'icon', size: 1024, drawing: SKY + scaled(0.58, LIT_FLAME) },
	{ name: 'adaptive-icon', size: 1024, drawing: scaled(0.42, LIT_FLAME) },
	{ name: 'monochrome-icon', size: 1024, drawing: scaled(0.42, SILHOUETTE) },
	{ name: 'notification-icon', size: 96, drawing: scaled(0.88, SILHOUETTE) },
	{ name: 'splash-icon', size: 1024, drawing: scaled(0.5, LIT_FLAME) },
	{ name: 'favicon', size: 64, drawing: TILE + scaled(0.72, LIT_FLAME) },
];

async function drawIcons(): Promise<void> {
	const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });
	try {
		const page = await browser.newPage();
		for (const { name, size, drawing } of IMAGES) {
			await page.setViewportSize({ width: size, height: size });
			await page.setContent(
				`<svg viewBox="${FLAME.viewBox}" style="position: fixed; inset: 0">${drawing}</svg>`,
			);
			await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
		}
	} finally {
		await browser.close();
	}
}

void drawIcons();
