export function getQueryParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

/** Reads a parameter that the server validates before it serves the page. */
export function requireQueryParameter(name: string): string {
  const value = getQueryParameter(name);
  if (value === null) {
    throw new Error(`query parameter ${name} is missing`);
  }
  return value;
}

/** Adds the non-null `parameters` to the query that `baseUri` already has. */
export function buildAppUrl(
  baseUri: string,
  parameters: Record<string, string | null>,
): string {
  // URLSearchParams encodes a space as "+", which iOS does not decode.
  const query = Object.entries(parameters)
    .flatMap(([name, value]) =>
      value === null ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .join('&');
  return `${baseUri}${baseUri.includes('?') ? '&' : '?'}${query}`;
}
