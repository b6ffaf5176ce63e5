/** A square drawing. Its parts are laid out on a grid of 100 by 100. */
export function svg(...parts: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="100" height="100">${parts.join('')}</svg>`;
}

export function withShadow(part: string, blur: number): string {
  return `<filter id="shadow" filterUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
    <feDropShadow dx="0" dy="0" stdDeviation="${blur}" flood-opacity="0.42"/></filter>
    <g filter="url(#shadow)">${part}</g>`;
}

/** A left half, and its reflection on the right. */
export function mirrored(half: string): string {
  return `${half}<g transform="matrix(-1 0 0 1 100 0)">${half}</g>`;
}

/** Scaled about the middle of the grid. */
export function scaled(part: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${part}</g>`;
}
