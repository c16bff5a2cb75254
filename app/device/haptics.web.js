/** A browser stays still. */
export const buzz = () => {}
