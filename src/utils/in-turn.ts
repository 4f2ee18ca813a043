export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Makes a line in which tasks run one after another, whether or not the last one failed. */
export function createLine(): InTurn {
	let last: Promise<unknown> = Promise.resolve();
	return (task) => {
		const result = last.then(task, task);
		last = result;
		return result;
	};
}
