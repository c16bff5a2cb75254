import sortBy from 'lodash/sortBy.js'
import { foldText, tidyText } from './text.js'

/**
 * The form in which names are ordered and compared: no case, no accents, and ñ a letter of its own
 * after n. `localeCompare` would do the same, but can stall Hermes for seconds.
 */
export const nameKey = name => foldText(tidyText(name).replace(/ñ/gi, 'n\uffee'))

/** Records in alphabetical order of one field. */
export const sortByName = (records, field) => sortBy(records, record => nameKey(record[field]))
