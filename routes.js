// On the web each route is a separate chunk. This must match `asyncRoutes` in app.json.
export const routes = require.context(
  './app',
  true,
  /\.js$/,
  process.env.EXPO_OS === 'web' ? 'lazy' : 'sync',
);
