import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
	appendPage,
	applyChange,
	replaceTop,
	revealWaiting,
	type WallList,
} from '@/utils/wall-list';

const SHORT_PAGE = 3;
const EMPTY: WallList = { prayers: [], waiting: [], nextCursor: null, hasGap: false };

/** Later numbers are newer, and each pair shares an instant. */
function makePrayer(number: number) {
	const createdAt = new Date(Math.floor(number / 2)).toISOString();
	return {
		id: String(number).padStart(4, '0'),
		createdAt,
		text: '',
		lang: 'en' as const,
		authorKey: '',
		prayCount: 0,
		candleCount: 0,
		giftCount: 0,
	};
}

function play(size: number, steps) {
	let server = Array.from({ length: size }, (_, index) => makePrayer(size - index));
	let [list, isAtTop, lastNumber] = [EMPTY, true, size];

	function page(cursor: string | null) {
		const rest = server.filter(({ id }) => cursor === null || id < cursor);
		return {
			prayers: rest.slice(0, SHORT_PAGE),
			nextCursor: rest.length > SHORT_PAGE ? rest[SHORT_PAGE - 1].id : null,
		};
	}

	const acts = {
		refresh: () => void (list = replaceTop(list, page(null), isAtTop)),
		more: () =>
			void (list = list.nextCursor === null ? list : appendPage(list, page(list.nextCursor))),
		down: () => void (isAtTop = false),
		up() {
			[list, isAtTop] = [revealWaiting(list), true];
			if (list.hasGap) acts.refresh();
		},
		post() {
			server = [makePrayer(++lastNumber), ...server];
			return { type: 'new', prayer: server[0] };
		},
		remove(target) {
			server = server.filter((prayer) => prayer !== target);
			return { type: 'removed', id: target.id };
		},
		pray(target) {
			const raised = { ...target, prayCount: target.prayCount + 1 };
			server = server.map((prayer) => (prayer === target ? raised : prayer));
			return { type: 'counts', counts: [raised] };
		},
	};

	acts.refresh();
	for (const [act, pick] of steps) {
		const change = acts[act](server[pick % server.length] ?? makePrayer(0));
		// Twice, as when a change comes both in an answer and live.
		if (change) list = applyChange(applyChange(list, change, isAtTop), change, isAtTop);
		const ids = [...list.waiting, ...list.prayers].map(({ id }) => id);
		assert.deepEqual(ids, [...new Set(ids)].sort().reverse());
	}
	acts.up();
	while (list.nextCursor !== null) acts.more();
	assert.deepEqual(list.prayers, server);
}

test('through any posts, removals, counts, scrolling and paging, the list is the server’s', () => {
	const step = fc.tuple(
		fc.constantFrom('post', 'remove', 'pray', 'refresh', 'more', 'down', 'down', 'up'),
		fc.nat(20),
	);
	fc.assert(fc.property(fc.nat(10), fc.array(step, { maxLength: 60, size: 'max' }), play), {
		seed: 1,
		numRuns: 1000,
	});
});

test('a count replaces only its own prayer, and an old count nothing', () => {
	const list = { ...EMPTY, prayers: [makePrayer(2), makePrayer(1)] };
	const raised = applyChange(
		list,
		{ type: 'counts', counts: [{ ...makePrayer(1), prayCount: 1 }] },
		true,
	);
	assert.equal(raised.prayers[0], list.prayers[0]);
	assert.equal(raised.prayers[1].prayCount, 1);
	assert.equal(applyChange(raised, { type: 'counts', counts: list.prayers }, true), raised);
});
