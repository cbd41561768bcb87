import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestReminder } from '../../fixtures/circles';
import { runJobsAt } from '../../fixtures/notifications';
import { findRow, prepareRequest, sendRequest } from './routeTable';
import { CONFIRMATION_READERS, MEMBERS, PARTICIPANTS } from './scenario';

const DOMAIN_DIRECTORY = 'packages/domain/src';
const SIGNAL = { type: 'offer', sdp: 'v=0' };

/** Lists the event names of the domain's event interfaces, which do not exist at run time. */
export function listDeclaredEventNames() {
  return readdirSync(DOMAIN_DIRECTORY, { recursive: true })
    .filter(path => path.endsWith('.ts'))
    .map(path => readFileSync(join(DOMAIN_DIRECTORY, path), 'utf8'))
    .flatMap(source => source.match(/(?<=^ {2}')\w+:\w+(?=': \()/gm) ?? []);
}

/** Returns a trigger that sends the valid request of `route`. */
function createRouteTrigger(route: string) {
  return async scenario => sendRequest(await prepareRequest(findRow(route), scenario));
}

/** Returns a trigger that sends each `[principalName, eventName]` of `steps` for one call. */
function createCallTrigger(...steps) {
  return async scenario => {
    for (const [principalName, eventName] of steps) {
      await sendCallEvent(scenario, principalName, eventName);
    }
  };
}

/** Sends a payload that is valid for every call event, and returns the acknowledgement. */
export function sendCallEvent({ sockets, circle, callId }, principalName, eventName) {
  const payload = { callId, circleId: circle.id, signal: SIGNAL, reason: 'hangUp' };
  return sockets[principalName].socket.emitWithAck(eventName, payload);
}

const RING_STEP = ['owner', 'call:ring'];
const ANSWER_STEP = ['tablet', 'call:answer'];
const END_STEP = ['owner', 'call:end'];

/** `[event, senders]`, while the owner's call is ringing. */
export const CLIENT_EVENT_TABLE = [
  ['call:ring', MEMBERS],
  ['call:answer', ['tablet']],
  ['call:signal', ['owner', 'tablet']],
  ['call:heartbeat', ['owner', 'tablet']],
  ['call:end', ['owner', 'tablet']],
];

/** `[event, recipients, trigger]` */
export const SERVER_EVENT_TABLE = [
  [
    'circle:changed',
    PARTICIPANTS,
    createRouteTrigger('PATCH /circles/:circleId/members/:accountId'),
  ],
  ['sync:required', ['member'], createRouteTrigger('PATCH /circles/:circleId/members/:accountId')],
  ['device:updated', PARTICIPANTS, createRouteTrigger('POST /devices/me/heartbeat')],
  ['reminder:changed', PARTICIPANTS, createRouteTrigger('POST /circles/:circleId/reminders')],
  [
    'occurrence:updated',
    CONFIRMATION_READERS,
    createRouteTrigger('PUT /circles/:circleId/occurrences/:id'),
  ],
  ['todo:changed', PARTICIPANTS, createRouteTrigger('POST /circles/:circleId/todos')],
  ['routine:changed', PARTICIPANTS, createRouteTrigger('PUT /circles/:circleId/routines/:id')],
  ['routine:deleted', PARTICIPANTS, createRouteTrigger('DELETE /circles/:circleId/routines/:id')],
  [
    'routineRun:added',
    CONFIRMATION_READERS,
    createRouteTrigger('PUT /circles/:circleId/routine-runs/:id'),
  ],
  ['city:changed', PARTICIPANTS, createRouteTrigger('PUT /circles/:circleId/city')],
  ['photo:added', PARTICIPANTS, createRouteTrigger('POST /circles/:circleId/photos')],
  ['photo:deleted', PARTICIPANTS, createRouteTrigger('DELETE /circles/:circleId/photos/:id')],
  ['mediaItem:changed', PARTICIPANTS, createRouteTrigger('PUT /circles/:circleId/media-items/:id')],
  [
    'mediaItem:deleted',
    PARTICIPANTS,
    createRouteTrigger('DELETE /circles/:circleId/media-items/:id'),
  ],
  ['call:ring', ['tablet'], createCallTrigger(RING_STEP)],
  ['call:answer', ['owner'], createCallTrigger(RING_STEP, ANSWER_STEP)],
  ['call:signal', ['tablet'], createCallTrigger(RING_STEP, ANSWER_STEP, ['owner', 'call:signal'])],
  ['call:signal', ['owner'], createCallTrigger(RING_STEP, ANSWER_STEP, ['tablet', 'call:signal'])],
  ['call:end', ['owner', 'tablet'], createCallTrigger(RING_STEP, END_STEP)],
  ['call:missed', PARTICIPANTS, createCallTrigger(RING_STEP, END_STEP)],
  ['notification:created', ['owner'], createRouteTrigger('POST /circles/:circleId/call-requests')],
  ['notification:created', ['confirmationViewer', 'owner'], missReminder],
];

async function missReminder({ app, circle }) {
  await createTestReminder(circle);
  await runJobsAt(app, '08:30');
}
