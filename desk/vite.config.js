import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

export default defineConfig({
	root: 'desk',
	base: '/desk/',
	logLevel: 'warn',
	plugins: [react()],
	build: {
		outDir: '../dist/desk',
		emptyOutDir: true,
		// The content policy allows no data: URL.
		assetsInlineLimit: 0,
		chunkSizeWarningLimit: 1000,
		rolldownOptions: { checks: { pluginTimings: false } },
	},
})
