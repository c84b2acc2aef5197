export interface RouteParts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
}

/** The method and URL for a route name such as `GET /transactions/{id}`. */
export function routeTarget(
  name: string,
  { params = {}, query = {} }: RouteParts,
): { method: string; url: string } {
  const [method = '', template = ''] = name.split(' ');
  const path = template.replace(/\{(\w+)\}/g, (_, param: string) => encodeURIComponent(params[param] ?? ''));
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([key, value]): [string, string][] =>
      value === undefined ? [] : [[key, String(value)]],
    ),
  ).toString();
  return { method, url: search ? `${path}?${search}` : path };
}
