import js from '@eslint/js'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

// Imports point down this list. Folders on one line do not import each other.
const APP_LAYERS = [
	['navigation'],
	['screens'],
	['payments'],
	['shell'],
	['session'],
	['api', 'ui'],
	['device'],
	['theme', 'i18n'],
]

const PHONE_CAPABILITIES = {
	regex:
		'^(@react-native-(async-storage|camera-roll|clipboard|community)/|react-native-(biometrics|blob-util|contacts|geolocation|get-random|haptic|keychain|maps|nitro|permissions|share|view-shot|vision-camera))',
	message: 'Only app/device/ imports a phone capability.',
}

const folders = (names, message) => ({ regex: `^(\\./)?(\\.\\./)*(${names.join('|')})(/|$)`, message })
const NO_SERVER = folders(['server'], 'The app and the server meet only in rules/ and over HTTP.')
const NO_APP = folders(['app'], NO_SERVER.message)
const TESTS = ['**/*.test.{js,jsx}', '**/testing/**']

const restrict = (files, patterns, ignores = []) => ({
	files,
	ignores: [...TESTS, ...ignores],
	rules: { 'no-restricted-imports': ['error', { patterns }] },
})

const layerRules = APP_LAYERS.flatMap((layer, depth) =>
	layer.map(folder => {
		const above = APP_LAYERS.slice(0, depth + 1)
			.flat()
			.filter(name => name !== folder)
		const barred = folder === 'ui' ? [...above, 'device'] : above
		return restrict(
			[`app/${folder}/**`],
			[
				NO_SERVER,
				...(folder === 'device' ? [] : [PHONE_CAPABILITIES]),
				...(barred.length
					? [{ regex: `^(\\.\\./)+(${barred.join('|')})(/|$)`, message: 'Imports point down.' }]
					: []),
			],
		)
	}),
)

export default [
	{ ignores: ['dist', 'android', 'ios', 'test-results', '.sandbox'] },
	js.configs.recommended,
	{
		files: ['**/*.{js,jsx,cjs}'],
		rules: {
			eqeqeq: ['error', 'always', { null: 'ignore' }],
			'prefer-const': 'error',
			'no-unused-vars': ['error', { ignoreRestSiblings: true }],
		},
	},
	{ ignores: ['app/**', 'rules/**', 'web/**'], languageOptions: { globals: globals.node } },
	{
		files: ['app/**/*.{js,jsx}', 'web/**/*.{js,jsx}'],
		plugins: { react, 'react-hooks': reactHooks },
		languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
		settings: { react: { version: 'detect' } },
		rules: {
			'no-console': 'error',
			'react/jsx-key': 'error',
			'react/jsx-no-undef': 'error',
			'react/jsx-uses-vars': 'error',
			'react-hooks/rules-of-hooks': 'error',
			'react-hooks/exhaustive-deps': 'error',
		},
	},
	{
		files: ['app/**/*.{js,jsx}'],
		ignores: TESTS,
		languageOptions: {
			globals: {
				__DEV__: false,
				setTimeout: false,
				clearTimeout: false,
				setInterval: false,
				clearInterval: false,
				AbortController: false,
			},
		},
		rules: { 'react/jsx-no-literals': ['error', { allowedStrings: ['$'] }] },
	},
	{
		files: [
			'web/**/*.{js,jsx}',
			'app/**/*.web.{js,jsx}',
			'server/desk/page/**/*.js',
			'e2e/**/*.js',
			'bench/**/*.js',
		],
		languageOptions: { globals: globals.browser },
	},
	{
		files: ['app/**/*.test.{js,jsx}', 'app/testing/**/*.{js,jsx}'],
		languageOptions: { globals: { ...globals.jest, ...globals.node } },
	},
	...layerRules,
	restrict(
		['rules/**'],
		[{ regex: '^(?!\\./|lodash/)', message: 'Rules are pure: they import only each other and lodash.' }],
	),
	restrict(
		['server/**'],
		[NO_APP, folders(['sandbox'], 'Only cli.js wires in the sandbox.')],
		['server/cli.js', 'server/sandbox/**'],
	),
	restrict(['server/cli.js', 'server/sandbox/**'], [NO_APP]),
]
