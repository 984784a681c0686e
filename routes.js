// Routes are not split into chunks: each nested chunk costs a request and a Suspense delay.
export const routes = require.context('./app', true, /\.js$/);
