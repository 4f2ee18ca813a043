import { cp } from 'node:fs/promises';
import path from 'node:path';

import { build, type Metafile } from 'esbuild';

export interface ServerBuild {
	/** The file to give to `node`. */
	readonly entry: string;
	/** Its inputs are named from the repository's root. */
	readonly metafile: Metafile;
}

const ROOT = path.join(__dirname, '..');

/** Writes `server/main.js` and `drizzle/` into the folder, which then runs without node_modules. */
export async function buildServer(folder: string): Promise<ServerBuild> {
	const entry = path.resolve(folder, 'server', 'main.js');
	const { metafile } = await build({
		absWorkingDir: ROOT,
		entryPoints: ['server/main.ts'],
		outfile: entry,
		bundle: true,
		platform: 'node',
		target: 'node20',
		metafile: true,
	});
	await cp(path.join(ROOT, 'drizzle'), path.join(folder, 'drizzle'), { recursive: true });
	return { entry, metafile };
}

if (require.main === module) {
	void buildServer(path.join(ROOT, 'dist')).then(({ entry }) =>
		console.log(`Built ${path.relative(ROOT, entry)}`),
	);
}
