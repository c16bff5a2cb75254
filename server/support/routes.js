export const supportRoutes = async () => {}
