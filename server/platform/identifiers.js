import { z } from 'zod'

export const id = z.guid().toLowerCase()

/** The id of a biller or a carrier. */
export const slug = z.string().regex(/^[\w-]{1,40}$/)
