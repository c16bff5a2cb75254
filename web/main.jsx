import { createRoot } from 'react-dom/client'
import { App } from '../app/App'
import { i18n } from '../app/i18n'
import { Panel } from './panel/Panel'
import { PhoneApp } from './panel/PhoneApp'

i18n.on('languageChanged', language => (document.documentElement.lang = language))

// A browser would fetch each font on its first use, and leave her balance blank meanwhile.
for (const font of document.fonts) font.load()

createRoot(document.getElementById('app')).render(<App />)
createRoot(document.getElementById('panel')).render(<Panel />)
createRoot(document.getElementById('phone-app')).render(<PhoneApp />)
