export const PRODUCT_SCREENS = {}
