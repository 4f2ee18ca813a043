const SHOWN_FOR_MS = 5000;
const STYLE = `
	position: fixed; top: 8px; left: 8px; right: 8px; z-index: 9999; max-width: 360px;
	margin: auto; padding: 12px 16px; border-radius: 16px; pointer-events: none;
	background: #f2f2f7; color: #111; font: 15px/20px system-ui; white-space: pre-line;`;

/** Imitates the system's banner. It is not the app's, so a closed shadow root hides it from tests. */
export function showBanner(text: string): void {
	const banner = document.createElement('div');
	banner.style.cssText = STYLE;
	banner.textContent = `Vela\n${text}`;
	const host = document.createElement('div');
	host.attachShadow({ mode: 'closed' }).append(banner);
	document.body.append(host);
	setTimeout(() => host.remove(), SHOWN_FOR_MS);
}
