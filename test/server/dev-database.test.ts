import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { findProfanity } from '@common/profanity';
import { findTextProblem } from '@common/text';

import { prepareDevDatabase } from '../../dev/database';
import { SAMPLE_PRAYERS } from '../../dev/samples';
import { nameScratchDatabase } from '../support/database';

describe('the dev database', () => {
	it('is created with sample prayers in three languages, the first time only', async (t) => {
		const database = nameScratchDatabase();
		t.after(database.drop);
		const count =
			'select count(*)::int as prayers, count(distinct lang)::int as languages from prayers';
		await prepareDevDatabase(database.url);
		assert.deepEqual(await database.query(count), [{ prayers: 70, languages: 3 }]);
		await database.query('delete from prayers');
		await prepareDevDatabase(database.url);
		assert.deepEqual(await database.query(count), [{ prayers: 0, languages: 0 }]);
	});

	it('holds only samples that a person could post', () => {
		const refused = SAMPLE_PRAYERS.filter(
			({ text, lang }) => findTextProblem(text) ?? findProfanity(text, lang)[0],
		);
		assert.deepEqual(refused, []);
	});
});
