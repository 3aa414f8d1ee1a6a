/** All of a family's files are under this. Its photos' keys come from `photoKeyFor` in the domain. */
export function familyFolder(familyId: string): string {
  return `families/${familyId}`;
}

export function backupKey(familyId: string, backupId: string): string {
  return `${familyFolder(familyId)}/backups/${backupId}.json.gz`;
}
