import { hasCircleAccess } from '../auth/authorization';
import type { Principal } from '../auth/principal';

export const CIRCLE_ROOM_KINDS = ['participant', 'confirmations'] as const;

/** `participant` and `confirmations` rooms take a circle id and follow that access level. */
type RoomKind = (typeof CIRCLE_ROOM_KINDS)[number] | 'account' | 'session' | 'device';

export function getRoomName(kind: RoomKind, id: string): string {
  return `${kind}:${id}`;
}

export function listRoomNames(principal: Principal): string[] {
  if (principal.kind === 'device') {
    const circleRooms = principal.circleId
      ? listCircleRoomNames(principal, principal.circleId)
      : [];
    return [getRoomName('device', principal.deviceId), ...circleRooms];
  }
  return [
    getRoomName('account', principal.accountId),
    getRoomName('session', principal.sessionId),
    ...principal.memberships.flatMap(({ circleId }) => listCircleRoomNames(principal, circleId)),
  ];
}

function listCircleRoomNames(principal: Principal, circleId: string): string[] {
  return CIRCLE_ROOM_KINDS.filter(kind => hasCircleAccess(principal, circleId, kind)).map(kind =>
    getRoomName(kind, circleId)
  );
}
