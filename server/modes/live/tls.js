import { readFileSync } from 'node:fs'
import { createSecureContext } from 'node:tls'
import { SetupError } from '../../platform/setupError.js'

const readNamedFile = (settings, name) => {
	try {
		return readFileSync(settings[name])
	} catch (error) {
		throw new SetupError(`${name} names ${settings[name]}, which cannot be read (${error.code}).`)
	}
}

/** The certificate and key that the settings name, checked as a pair. Undefined if they name none. */
export const loadTls = settings => {
	if (!settings.TLS_CERT_FILE) return undefined
	const tls = { cert: readNamedFile(settings, 'TLS_CERT_FILE'), key: readNamedFile(settings, 'TLS_KEY_FILE') }
	try {
		createSecureContext(tls)
	} catch (error) {
		throw new SetupError(
			`TLS_CERT_FILE and TLS_KEY_FILE must be a certificate and its own key, both as PEM (${error.reason ?? error.code}).`,
		)
	}
	return tls
}
