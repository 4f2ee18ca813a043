import { exportPreview } from '../../../scripts/preview';

export default async function exportOnce() {
	process.env.PREVIEW_DIR = await exportPreview();
}
