/** Most desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(message);
    return 'copied';
  }
  await navigator.share({ text: message }).catch((error: unknown) => {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) throw error;
  });
  return 'shared';
}
