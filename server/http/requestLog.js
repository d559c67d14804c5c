import pinoHttp from 'pino-http';

/** One line a request. It names the route's pattern, never the URL or a header, which may hold a phone or a token. */
export function requestLog(logger) {
  const line = (request, response, responseTime) => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    responseTime,
  });
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: (request, response, { responseTime }) => line(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) => line(request, response, responseTime),
  });
}
