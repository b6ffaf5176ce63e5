const MAX_LABEL_CHARACTERS = 200;

/** "Main part, what tells it apart", with no part empty or said twice, and short enough to book with. */
export function joinLabel(...parts: string[]): string {
  const label = [...new Set(parts.map((part) => part.trim()).filter(Boolean))].join(', ');
  return label.length > MAX_LABEL_CHARACTERS ? [...label].slice(0, MAX_LABEL_CHARACTERS).join('') : label;
}
