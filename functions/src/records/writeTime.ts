/** How far `updatedAt` may be ahead of the server's clock. `firestore.rules` repeats it. */
export const MAX_CLOCK_SKEW_MS = 10 * 60 * 1000;
