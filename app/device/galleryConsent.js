import { storage } from './storage'

const CONSENT = 'galleryConsent'

/** Where the system asks nothing before a save, the app does: it calls `ask` until she has said yes once. */
export const hasGalleryConsent = async ask => {
	if (await storage.read(CONSENT)) return true
	if (!(await ask())) return false
	await storage.write(CONSENT, true)
	return true
}
