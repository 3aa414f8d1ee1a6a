import { expect } from 'vitest';
import { addBook } from '../../../mobile/test/open-test-store.ts';
import { eventually, type Phone } from './phone.ts';

export function takePhoto(phone: Phone): Promise<string> {
  return phone.photos.keep('file:///camera/cover.jpg', 'cover');
}

export async function addBookWithCover(phone: Phone): Promise<{ id: string; key: string }> {
  const key = await takePhoto(phone);
  return { id: await addBook(phone.store, { coverImageKey: key }), key };
}

export function isOnServer({ server }: Phone, key: string): Promise<boolean> {
  return server.running().context.files.exists(key);
}

export function reachesServer(phone: Phone, key: string): Promise<void> {
  return eventually(async () => expect(await isOnServer(phone, key)).toBe(true));
}

export function reachesPhone(phone: Phone, key: string): Promise<void> {
  return eventually(() => expect(phone.photos.localUri(key)).toBeDefined());
}
