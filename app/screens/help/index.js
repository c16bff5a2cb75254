export { CallbackReminder } from './CallbackReminder'
export { GetHelpScreen } from './GetHelpScreen'
