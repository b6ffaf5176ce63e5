/** Options for an infinite query over an endpoint that pages by cursor. */
export const BY_CURSOR = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};
