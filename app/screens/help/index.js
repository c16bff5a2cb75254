export { CallbackReminder } from './CallbackReminder'
export { HelpScreen } from './HelpScreen'
