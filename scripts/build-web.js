// Builds the browser app when it is missing, or older than its sources.
import { modifiedAt } from './modifiedAt.js'

const SOURCES = ['app', 'assets', 'rules', 'web', 'vite.config.js', 'package-lock.json']

if (modifiedAt('dist/web/index.html') < Math.max(...SOURCES.map(modifiedAt))) {
	console.error('Building the browser app…')
	const { build } = await import('vite')
	await build()
}
