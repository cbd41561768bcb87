import type { Membership } from '@kinbell/domain';

import { getRoomName } from './rooms';
import type { SocketServer } from './socketServer';

/** Applies a new or changed `membership` to the account's open sockets. */
export function applyMembershipRooms(io: SocketServer, membership: Membership): void {
  const sockets = io.in(getRoomName('account', membership.accountId));
  const confirmationsRoom = getRoomName('confirmations', membership.circleId);
  sockets.socketsJoin(getRoomName('participant', membership.circleId));
  if (membership.seesConfirmations) sockets.socketsJoin(confirmationsRoom);
  else sockets.socketsLeave(confirmationsRoom);
}
