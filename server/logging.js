/** What goes into the JSON log. Only chosen fields do, so that no secret can ride along. */

export const loggerOptions = (level) => ({
  level,
  serializers: {
    // The route and not the URL, in case a client puts a token or a code there.
    req: ({ method, routeOptions, ip }) => ({ method, route: routeOptions?.url, ip }),
    // The driver's errors also carry rows, and the connection with its password.
    err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
  },
});

/** An error in one line. A refused connection to `localhost` has a code but no message. */
export const reasonOf = (error) => (error.message || error.code).split('\n')[0];
