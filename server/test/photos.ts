import { randomUUID } from 'node:crypto';
import { photoKeyFor } from '@journal/domain/photo-key';
import sharp, { type Sharp } from 'sharp';
import { bodyOf } from './client.ts';
import type { Parent } from './sign-in.ts';

/** Noise, so that no two are alike. */
export function aPicture(width = 64, height = 64): Sharp {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'white', noise } });
}

export function newPhotoKey(parent: Parent): string {
  return photoKeyFor(parent.family.id, randomUUID());
}

export async function uploadPhoto(parent: Parent): Promise<{ key: string; jpeg: Buffer }> {
  const key = newPhotoKey(parent);
  const jpeg = await aPicture().jpeg().toBuffer();
  await bodyOf(parent.send('PUT', `/${key}`, jpeg));
  return { key, jpeg };
}
