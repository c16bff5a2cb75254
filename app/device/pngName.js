import deburr from 'lodash/deburr'

/** A file name ending in `.png`, in the plain letters from which Android can tell a file's type. */
export const pngName = name => `${deburr(name.replace(/\.png$/, '')).replace(/[^\w-]+/g, '-')}.png`
