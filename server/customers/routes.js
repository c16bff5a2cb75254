export const profileRoutes = async () => {}
