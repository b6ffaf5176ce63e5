import { addTo } from '../lists';

export function isClosed<T>(line: readonly T[]): boolean {
  return line.length > 3 && line[0] === line.at(-1);
}

/** Joins lines that share an end into the longest chains. Points are compared by identity. */
export function joinLines<T>(lines: readonly (readonly T[])[], { mayReverse }: { mayReverse: boolean }): T[][] {
  const unused = new Set(lines);
  const byEnd = new Map<T, (readonly T[])[]>();
  for (const line of lines) for (const end of [line[0]!, line.at(-1)!]) addTo(byEnd, end, line);

  function extend(chain: T[], isBackwards: boolean): T[] {
    while (!isClosed(chain)) {
      const end = chain.at(-1)!;
      const fits = (line: readonly T[]): boolean => mayReverse || line.at(isBackwards ? -1 : 0) === end;
      const next = byEnd.get(end)!.find((line) => unused.has(line) && fits(line));
      if (!next) break;
      unused.delete(next);
      for (const point of (next[0] === end ? next : next.toReversed()).slice(1)) chain.push(point);
    }
    return chain;
  }

  const chains: T[][] = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend(line.toReversed(), true).reverse(), false));
  }
  return chains;
}
