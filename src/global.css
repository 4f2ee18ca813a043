@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@source '../node_modules/heroui-native/lib';

@theme {
	--font-normal: 'GoogleSansFlex_400Regular';
	--font-medium: 'GoogleSansFlex_500Medium';
	--font-title: 'DMSerifDisplay_400Regular';
	--font-prayer: 'LibreBaskerville_400Regular';

	/* Only text is in rem, so that a larger text setting leaves the grid alone, as on a phone. */
	--spacing: 4px;
	--radius: 8px;
	--breakpoint-xs: 360px;

	--text-2xs: 0.6875rem;
	--text-xl: 1.375rem;
	--text-3xl: 1.875rem;
	--text-4xl: 2.25rem;
	--text-5xl: 2.75rem;
}

@theme static {
	--color-night: #060916;
	--color-night-end: #0b0e26;
	--color-soft: #e2e6f6;
	--color-candle: #f8cf8b;
	--color-candle-wash: #f8cf8b1a;
	--color-danger-wash: #ff6b6b2e;
	--color-hairline: #ffffff1f;
	--color-inset: #ffffff0f;
	--color-fill: #ffffff24;
	--color-unlit: #ffffff47;
	--color-glass: #06091673;
	--color-sheen: #dfe4ff16;
	--color-sheen-end: #c4ccff0a;
	--color-frost: #1f234fb8;
	--color-shade: #06091652;
	--color-solid: #181b3a;

	--color-flame-tip: #fff3d9;
	--color-flame-base: #f4b662;
	--color-flame-core: #fffdf7;

	/* A backdrop is four glows, from the top of the screen down. */
	--color-aurora-1: #2dd4bf;
	--color-aurora-2: #6366f1;
	--color-aurora-3: #a347f0;
	--color-aurora-4: #2fb0f0;
	--color-ember-1: #ff7a33;
	--color-ember-2: #cf2f55;
	--color-ember-3: #ff5a1f;
	--color-ember-4: #d946a8;
	--color-tide-1: #1cb8f0;
	--color-tide-2: #2563eb;
	--color-tide-3: #12b0b8;
	--color-tide-4: #7c9cff;
	--color-rose-1: #fb6fae;
	--color-rose-2: #a04ad9;
	--color-rose-3: #f4507a;
	--color-rose-4: #ff6f9c;
	--color-forest-1: #55cc62;
	--color-forest-2: #0f8a68;
	--color-forest-3: #3fbf4a;
	--color-forest-4: #2dd4a0;
}

/* HeroUI's own tokens. Vela has one theme, so they are set whatever the system's is. */
@theme inline static {
	--color-background: #060916;
	--color-foreground: #fafaff;
	--color-muted: #b8bed8;
	--color-danger: #ffa3a3;
	--color-accent: #fafaff;
	--color-accent-foreground: #0b0e26;
	--color-default: #ffffff38;
	--color-backdrop: #00000085;

	/* Its buttons cannot parse the stock color-mix() values of these. */
	--color-default-hover: #ffffff47;
	--color-accent-hover: #e2e6f6;
	--color-danger-hover: #ffb8b8;
	--color-danger-soft-hover: #ffa3a333;
}

/* Touches pass through the view but reach its children, which in a browser must ask for them. */
@utility pointer-events-box-none {
	pointer-events: box-none;

	@variant web {
		pointer-events: none;
	}
}

:root {
	@variant web {
		/* The browser's counterpart of maxFontSizeMultiplier. */
		--text-xl: min(1.375rem, 33px);
		--text-3xl: min(1.875rem, 36px);
		--text-4xl: min(2.25rem, 40px);
		--text-5xl: min(2.75rem, 48px);

		color-scheme: dark;
		background-color: var(--color-night);
		scrollbar-color: var(--color-unlit) transparent;

		& :focus-visible {
			outline: 2px solid var(--color-candle);
			outline-offset: 2px;
		}

		/* Fields show focus on their frame, and a dialog takes it only to be announced. */
		& :is(input, textarea, [tabindex='-1']):focus-visible {
			outline: none;
		}

		& textarea {
			resize: none;
		}

		& ::selection {
			background-color: var(--color-unlit);
		}

		/* For a control whose parent would clip the ring. */
		& .focus-inside:focus-visible {
			outline-offset: -2px;
		}

		/* Focus would otherwise scroll the frame of a sheet that is still sliding in. */
		& .sheet-frame > * {
			overflow: clip !important;
		}
	}
}
