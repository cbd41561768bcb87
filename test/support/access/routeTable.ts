// Each row describes one route:
//   route         Its method and Express path.
//   allowed       The principals that get `status`, in calling order. The others get 401 or 403.
//   status        Defaults to 200.
//   prepareInput  Creates what a valid request needs, and returns its `params`, `query`, `body`
//                 and `file`. With a `file`, `body` is sent as multipart fields.
//   altersAccess  A successful request changes a principal, so the row needs its own scenario.
import { ACCOUNT_ROUTES } from './accountRoutes';
import { CONTENT_ROUTES } from './contentRoutes';

export const ROUTE_TABLE = [...ACCOUNT_ROUTES, ...CONTENT_ROUTES];

export function findRow(route: string) {
  return ROUTE_TABLE.find(row => row.route === route);
}

/** Lists `METHOD /path` for each route of the Express `router` and its nested routers. */
export function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    return Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`);
  });
}

/** Returns a request to `row.route` in the scenario's circle that is valid for `principalName`. */
export async function prepareRequest(row, scenario, principalName = row.allowed.at(-1)) {
  const principal = scenario.principals[principalName];
  const input = await row.prepareInput?.({ ...scenario, principal });
  const circleParams = row.route.includes(':circleId') && { circleId: scenario.circle.id };
  return { ...input, route: row.route, principal, params: { ...circleParams, ...input?.params } };
}

export function sendRequest({ route, principal, params, query = {}, body, file }) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  const request = principal.agent[method.toLowerCase()](path).query(query);
  if (file) return request.field(body ?? {}).attach('file', file, 'upload');
  return body === undefined ? request : request.type('json').send(body);
}
