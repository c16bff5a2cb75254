/** The phone's locale, such as `es-MX`. */
export const phoneLocale = () => Intl.DateTimeFormat().resolvedOptions().locale
