import { makeUprightJpeg } from '../../mobile/src/device/files/upright-jpeg.ts';
import type { PhotoFiles } from '../../mobile/src/ports/files.ts';
import { downloadBytes, uploadJpeg, type Server } from '../../mobile/test/stand-ins/fetch-transfers.ts';

/** Photos are shown from memory, and outlive a reload in the browser's cache storage. */
export async function browserPhotoFiles(server: Server): Promise<PhotoFiles> {
  const disk = await caches.open('photos');
  const photos = new Map<string, { jpeg: Blob; uri: string }>();

  function remember(key: string, jpeg: Blob): string {
    const uri = URL.createObjectURL(jpeg);
    photos.set(key, { jpeg, uri });
    return uri;
  }

  async function save(key: string, jpeg: Blob): Promise<string> {
    await disk.put(`/${key}`, new Response(jpeg));
    return remember(key, jpeg);
  }

  function remove(key: string): void {
    photos.delete(key);
    void disk.delete(`/${key}`);
  }

  function keysOf(familyId: string): string[] {
    return [...photos.keys()].filter((key) => key.includes(`/${familyId}/`));
  }

  for (const request of await disk.keys()) {
    const saved = await disk.match(request);
    if (saved) remember(new URL(request.url).pathname.slice(1), await saved.blob());
  }

  return {
    async keep(sourceUri, key, kind) {
      const { uri } = await makeUprightJpeg(sourceUri, kind);
      await save(key, await (await fetch(uri)).blob());
    },
    uriOf: (key) => photos.get(key)?.uri,
    async upload(key, options) {
      const photo = photos.get(key);
      if (!photo) throw new Error('The photo is not in this browser.');
      return uploadJpeg(server, `/${key}`, photo.jpeg, options);
    },
    async download(key, options) {
      const result = await downloadBytes(server, `/${key}`, options);
      return result.ok ? { ok: true, uri: await save(key, new Blob([result.bytes], { type: 'image/jpeg' })) } : result;
    },
    keysOf,
    remove,
    removeFamily: (familyId) => keysOf(familyId).forEach(remove),
  };
}
