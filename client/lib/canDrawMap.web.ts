let hasWebGl: boolean | undefined;

export function canDrawMap(): boolean {
  if (hasWebGl === undefined) {
    const probe = document.createElement('canvas').getContext('webgl2');
    probe?.getExtension('WEBGL_lose_context')?.loseContext();
    hasWebGl = probe !== null;
  }
  return hasWebGl;
}
