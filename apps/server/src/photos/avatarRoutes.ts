import { type Account, getMediaId, MAX_AVATAR_BYTE_COUNT } from '@kinbell/domain';
import { eq } from 'drizzle-orm';
import { Router } from 'express';

import { emitAccountChanged, getAccount } from '../auth/accounts';
import { authorizeAccountRequest } from '../auth/authorization';
import { accounts } from '../auth/authTables';
import type { AccountPrincipal } from '../auth/principal';
import type { ServerContext } from '../context';
import { convertImage } from '../media/convertImage';
import { deleteDetachedMedia, detachMedia, storeMediaFile } from '../media/mediaFiles';
import { mediaFiles } from '../media/mediaTables';
import { receiveUpload } from '../media/receiveUpload';

const AVATAR_SIZE = { width: 600, height: 600, fit: 'cover' } as const;

/** Sets the account's `avatarUrl` and deletes the file of the previous one. */
async function replaceAvatar(
  context: ServerContext,
  principal: AccountPrincipal,
  avatarUrl: string | null
): Promise<Account> {
  const isAccount = eq(accounts.id, principal.accountId);
  await context.db.transaction(async transaction => {
    const [previous] = await transaction
      .select()
      .from(accounts)
      .where(isAccount)
      .for('no key update');
    await transaction.update(accounts).set({ avatarUrl }).where(isAccount);
    if (previous?.avatarUrl) {
      await detachMedia(transaction, eq(mediaFiles.id, getMediaId(previous.avatarUrl)));
    }
    if (avatarUrl) {
      await transaction
        .update(mediaFiles)
        .set({ expiresAt: null })
        .where(eq(mediaFiles.id, getMediaId(avatarUrl)));
    }
  });
  await emitAccountChanged(context, principal);
  await deleteDetachedMedia(context);
  return getAccount(context.db, principal.accountId);
}

export function createAvatarRouter(context: ServerContext): Router {
  const router = Router();

  router.put('/accounts/me/avatar', async (request, response) => {
    const principal = await authorizeAccountRequest(context, request);
    const { accountId } = principal;
    const content = await receiveUpload(request, response, MAX_AVATAR_BYTE_COUNT);
    const jpeg = await convertImage(content, AVATAR_SIZE);
    const path = await storeMediaFile(context, { accountId, contentType: 'image/jpeg' }, jpeg);
    response.json(await replaceAvatar(context, principal, path));
  });

  router.delete('/accounts/me/avatar', async (request, response) => {
    const principal = await authorizeAccountRequest(context, request);
    response.json(await replaceAvatar(context, principal, null));
  });

  return router;
}
