/** The FileStorage directory of a user's files, or of the files that have no user. */
export function getOwnerStorageKey(userId: string | null): string {
  return userId === null ? 'dealers' : `users/${userId}`;
}
