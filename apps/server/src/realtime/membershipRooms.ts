import type { Membership } from '@kinbell/domain';

import { CIRCLE_ROOM_KINDS, getRoomName } from './rooms';
import type { SocketServer } from './socketServer';

/** Applies a new or changed `membership` to the account's open sockets and makes them refetch. */
export function applyMembershipRooms(io: SocketServer, membership: Membership): void {
  const sockets = io.in(getRoomName('account', membership.accountId));
  const confirmationsRoom = getRoomName('confirmations', membership.circleId);
  sockets.socketsJoin(getRoomName('participant', membership.circleId));
  if (membership.seesConfirmations) sockets.socketsJoin(confirmationsRoom);
  else sockets.socketsLeave(confirmationsRoom);
  sockets.emit('sync:required');
}

/** Removes the account's open sockets from the circle's rooms and makes them refetch. */
export function leaveMembershipRooms(io: SocketServer, circleId: string, accountId: string): void {
  const sockets = io.in(getRoomName('account', accountId));
  sockets.socketsLeave(CIRCLE_ROOM_KINDS.map(kind => getRoomName(kind, circleId)));
  sockets.emit('sync:required');
}
