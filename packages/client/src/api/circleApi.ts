import type {
  AcceptedInvitation,
  CircleCreationInput,
  CircleDetails,
  DeviceReplacementInput,
  Invitation,
  ItemList,
  Membership,
  MembershipCreationInput,
  MembershipUpdate,
} from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface CircleApi {
  listCircles(): Promise<ItemList<CircleDetails>>;
  getCircle(circleId: string): Promise<CircleDetails>;
  createCircle(input: CircleCreationInput): Promise<CircleDetails>;
  replaceDevice(circleId: string, input: DeviceReplacementInput): Promise<CircleDetails>;
  createInvitation(circleId: string): Promise<Invitation>;
  acceptInvitation(input: MembershipCreationInput): Promise<AcceptedInvitation>;
  updateMember(circleId: string, accountId: string, update: MembershipUpdate): Promise<Membership>;
  removeMember(circleId: string, accountId: string): Promise<void>;
  /** Passes the circle to `findNextOwner`, or deletes it when it has no other member. */
  leaveAsOwner(circleId: string): Promise<void>;
}

export function createCircleApi(http: HttpClient): CircleApi {
  return {
    listCircles: () => http.get('/circles'),
    getCircle: circleId => http.get(`/circles/${circleId}`),
    createCircle: input => http.post('/circles', input),
    replaceDevice: (circleId, input) => http.put(`/circles/${circleId}/device`, input),
    createInvitation: circleId => http.post(`/circles/${circleId}/invitations`),
    acceptInvitation: input => http.post('/memberships', input),
    updateMember: (circleId, accountId, update) =>
      http.patch(`/circles/${circleId}/members/${accountId}`, update),
    removeMember: (circleId, accountId) => http.delete(`/circles/${circleId}/members/${accountId}`),
    leaveAsOwner: circleId => http.delete(`/circles/${circleId}/owner`),
  };
}
