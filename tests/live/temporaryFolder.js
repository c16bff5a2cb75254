import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** A new folder outside the checkout, deleted when this process ends. */
export const temporaryFolder = () => {
	const folder = mkdtempSync(join(tmpdir(), 'microcredit-'))
	process.once('exit', () => rmSync(folder, { recursive: true, force: true }))
	return folder
}
