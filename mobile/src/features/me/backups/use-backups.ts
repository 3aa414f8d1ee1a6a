import { backupsReplySchema, type BackupsReply } from '@journal/domain/api/backups';
import { useStore } from '../../../journal/journal.ts';
import { useServerQuery, type ServerQuery } from '../../../journal/server-query.ts';

export function useBackups(): ServerQuery<BackupsReply> {
  return useServerQuery({ path: `/families/${useStore().familyId}/backups`, reply: backupsReplySchema });
}
