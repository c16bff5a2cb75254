export const coreRoutes = async () => {}
