/** Returns the value of each series, by its name and labels. */
export async function scrapeMetrics(
  metricsPort: number,
): Promise<Record<string, number>> {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  const samples = (await response.text()).matchAll(/^(\w.*) (\S+)$/gm);
  return Object.fromEntries(
    [...samples].map(([, series, value]) => [series, Number(value)]),
  );
}
