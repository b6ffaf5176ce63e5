import { eq } from 'drizzle-orm';

import type { User } from '@shared/contract/accounts';

import { photos } from '../../db/schema/accounts';
import { found, notFound } from '../../refusal';
import type { Context } from '../context';
import { newToken } from '../tokens';
import { changeUser } from './profiles';
import { badPhoto } from './refusals';

export interface Photos {
  replace(userId: string, upload: Buffer): Promise<User>;
  remove(userId: string): Promise<User>;
  read(id: string): Promise<Buffer>;
}

const SIDE_PX = 512;
const MAX_MEGAPIXELS = 64;

/** How a JPEG, a PNG and a WebP begin, in hex. No other decoder, such as SVG's, ever sees an upload. */
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

/** An upright square. Only the pixels are carried over, so where the photo was taken is not. */
async function toPortrait(upload: Buffer): Promise<Buffer> {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) throw badPhoto(MAX_MEGAPIXELS);
  // Loaded at the first upload, since it is large and most servers start long before one.
  const { default: sharp } = await import('sharp');
  return sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_MEGAPIXELS * 1e6 })
    .resize(SIDE_PX, SIDE_PX)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(() => Promise.reject(badPhoto(MAX_MEGAPIXELS)));
}

export function createPhotos({ db }: Context): Photos {
  function store(userId: string, photo: { id: string; jpeg: Buffer } | null): Promise<User> {
    return db.transaction(async (transaction) => {
      const user = await changeUser(transaction, userId, { photoId: photo?.id ?? null });
      await transaction.delete(photos).where(eq(photos.userId, userId));
      if (photo) await transaction.insert(photos).values({ ...photo, userId });
      return user;
    });
  }

  return {
    replace: async (userId, upload) => store(userId, { id: newToken(), jpeg: await toPortrait(upload) }),
    remove: (userId) => store(userId, null),
    async read(id) {
      if (!/^[\w-]+$/.test(id)) throw notFound();
      const [photo] = await db.select({ jpeg: photos.jpeg }).from(photos).where(eq(photos.id, id));
      return Buffer.from(found(photo).jpeg);
    },
  };
}
