import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { LANGUAGES } from '@common/languages';
import { findProfanity } from '@common/profanity';
import { LISTS } from '@common/profanity/lexicon';
import { readWords } from '@common/profanity/notation';

const SEEDED = { seed: 20270107, numRuns: 300 };

function readFixture(name) {
	return readFileSync(path.join(__dirname, '../fixtures', name), 'utf8')
		.split(/\r?\n/)
		.filter((line) => line !== '' && !line.startsWith('#'));
}

function highlight(text, lang = LANGUAGES[0]) {
	return findProfanity(text, lang).map(({ start, end }) => text.slice(start, end));
}

// Both fixtures are model-written and model-labelled.
const CASES = readFixture('profanity-cases.jsonl').map((line) => JSON.parse(line));
const PRACTICE = readFixture('profanity-practice.txt');
const VULGAR = readWords(Object.values(LISTS).flatMap((list) => list.vulgar));

describe('findProfanity', () => {
	it('judges every sample sentence the same way in each app language', () => {
		for (const { text, word } of CASES) {
			for (const lang of LANGUAGES)
				assert.deepEqual(highlight(text, lang), word ? [word] : [], text);
		}
	});

	it('highlights exactly the marked spans of the practice sentences', () => {
		for (const line of PRACTICE) {
			const marked = line.match(/(?<=⟦)[^⟧]+/g) ?? [];
			assert.deepEqual(
				highlight(line.slice(3).replace(/[⟦⟧]/g, ''), line.slice(0, 2)),
				marked,
				line,
			);
		}
	});

	for (const [name, retype] of Object.entries({
		capitals: (text) => text.toUpperCase(),
		'lower case': (text) => text.toLowerCase(),
		'decomposed accents': (text) => text.normalize('NFD'),
		'curly apostrophes': (text) => text.replaceAll("'", '’'),
		'line ends and extra spaces': (text) => text.replaceAll(' ', ' \r\n\u00a0'),
	})) {
		it(`gives the same result with ${name}`, () => {
			for (const { text, word, lang } of CASES) {
				assert.deepEqual(highlight(retype(text), lang), word ? [retype(word)] : [], text);
			}
		});
	}

	it('counts offsets in the text as typed', () => {
		assert.deepEqual(findProfanity('🙏 cœur  𝐬𝐡𝐢𝐭 🙏', 'en'), [{ start: 9, end: 17 }]);
	});

	it('never shortens a word to make it match', () => {
		assert.deepEqual(highlight('as but Bob Niger con cono pera fagot pis assess'), []);
	});

	it('reads an abbreviation by the language of the app', () => {
		assert.deepEqual(highlight('Her MRD test is today', 'en'), []);
		assert.deepEqual(highlight('Qué vida de mrd', 'es'), ['mrd']);
	});
});

describe('the lists', () => {
	it('hold only characters that plain text can contain', () => {
		for (const {
			vulgar,
			stems,
			ambiguous,
			shorthand,
			names,
			insults,
			innocent,
		} of Object.values(LISTS)) {
			for (const word of readWords([...vulgar, stems, ambiguous, shorthand, names]))
				assert.match(word, /^[a-zñ]{2,}$/);
			for (const phrase of [...insults, ...innocent])
				assert.match(phrase, /^[a-zñ{},|.? ]*\[[a-zñ{},|]+\][a-zñ{},|.? ]*$/);
		}
	});

	it('block each vulgar word alone', () => {
		assert.deepEqual(
			VULGAR.filter((word) => highlight(word)[0] !== word),
			[],
		);
	});
});

describe('any vulgar word', () => {
	const LEET = { a: '4', e: '3', i: '1', o: '0', s: '$' };
	const CYRILLIC = { a: 'а', c: 'с', e: 'е', i: 'і', o: 'о', p: 'р' };
	const changeLetter = (change) => (word, at) =>
		word.slice(0, at) + change(word[at]) + word.slice(at + 1);
	const words = fc.constantFrom(...VULGAR.filter((word) => word.length >= 4));

	for (const [name, disguise] of Object.entries({
		stretched: changeLetter((letter) => letter.repeat(4)),
		masked: changeLetter(() => '*'),
		'in leetspeak': changeLetter((letter) => LEET[letter] ?? letter),
		'with a look-alike letter': changeLetter((letter) => CYRILLIC[letter] ?? letter),
		'with a zero-width space': changeLetter((letter) => `\u200b${letter}`),
		'with an accent': changeLetter((letter) => `${letter}\u0301`),
		spaced: (word) => [...word].join(' '),
		dotted: (word) => [...word].join('.'),
	})) {
		it(`is highlighted whole when ${name}`, () => {
			fc.assert(
				fc.property(words, fc.nat(), (word, position) => {
					const typed = disguise(word, 1 + (position % (word.length - 2)));
					assert.deepEqual(highlight(`🙏 Well, ${typed} then!`), [typed]);
				}),
				SEEDED,
			);
		});
	}
});

describe('any text', () => {
	it('gives spans that are in bounds, sorted, apart and on character boundaries', () => {
		const pieces = fc.oneof(
			fc.constantFrom(
				'shit',
				'f*ck',
				'p u t a',
				'my ass',
				'🖕',
				' ',
				'-',
				'.',
				'*',
				'œ',
				'\u0303',
			),
			fc.string({ unit: 'binary', maxLength: 3 }),
		);
		fc.assert(
			fc.property(fc.string({ unit: pieces, maxLength: 40, size: 'max' }), (text) => {
				let previousEnd = 0;
				for (const { start, end } of findProfanity(text, 'fr')) {
					assert.ok(previousEnd <= start && start < end && end <= text.length);
					assert.doesNotMatch(text.slice(start, end), /\p{Cs}/u);
					previousEnd = end;
				}
			}),
			SEEDED,
		);
	});

	it('stays innocent when made of innocent sentences', () => {
		const sentences = fc.constantFrom(
			...CASES.filter(({ word }) => !word).map(({ text }) => text),
		);
		fc.assert(
			fc.property(fc.array(sentences), (parts) =>
				assert.deepEqual(highlight(parts.join(' ')), []),
			),
			SEEDED,
		);
	});

	it('stays innocent when made of numbers', () => {
		const numbers = fc.string({
			unit: fc.constantFrom(...'0134578 $.,-+%#'),
			maxLength: 30,
			size: 'max',
		});
		fc.assert(
			fc.property(numbers, (text) => assert.deepEqual(highlight(text), [])),
			SEEDED,
		);
	});
});
