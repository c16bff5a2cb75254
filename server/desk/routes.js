export const deskRoutes = async () => {}
