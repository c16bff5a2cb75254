import { defineConfig } from 'vite'
import { rnw } from 'vite-plugin-rnw'

export default defineConfig({
	root: 'web',
	logLevel: 'warn',
	// The plugin knows every other kind of web twin.
	resolve: { extensions: ['.web.jsx'] },
	plugins: [
		rnw({
			exclude: /\/node_modules\/(?!react-native-(reanimated|worklets|gesture-handler)\/|sonner-native)/,
			// Without this, animations silently do nothing.
			babel: { plugins: ['react-native-worklets/plugin'] },
		}),
	],
	build: {
		outDir: '../dist/web',
		emptyOutDir: true,
		chunkSizeWarningLimit: 3000,
		rolldownOptions: { checks: { pluginTimings: false } },
	},
})
