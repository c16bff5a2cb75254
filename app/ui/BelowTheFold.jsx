import { useDeferredValue } from 'react'

/** False in a component's first frame, and true from a later render that holds nothing else up. */
export const useIsPastFirstFrame = () => useDeferredValue(true, false)

/** The end of a screen, which a small phone shows only on scrolling. The screen opens without waiting for it. */
export const BelowTheFold = ({ children }) => useIsPastFirstFrame() && children
