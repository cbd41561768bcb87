// The rows of routeTable.ts for a circle's reminders, routines, to-dos, calls and media.
import { randomUUID } from 'node:crypto';

import { getMediaId, toInstant } from '@kinbell/domain';

import { createTestReminder } from '../../fixtures/circles';
import { saveTestMediaItem } from '../../fixtures/mediaItems';
import { createTestPhoto, SINGLE_PIXEL_PNG, uploadImage } from '../../fixtures/photos';
import { buildReminderInput, parseTime, TEST_DATE } from '../../fixtures/reminders';
import { CITY_IDS, putTestRoutine } from '../../fixtures/routines';
import { createTestTodo } from '../../fixtures/todos';
import { uploadTestVideo } from '../../fixtures/uploads';
import { buildMp4 } from '../../fixtures/videos';
import {
  ACCOUNTS,
  CONFIRMATION_READERS,
  createTestOccurrence,
  MEMBERS,
  PAIRED_TABLETS,
  PARTICIPANTS,
} from './scenario';

const NOW = toInstant(parseTime('07:00'));

const prepareRangeQuery = () => ({ query: { from: NOW, to: toInstant(parseTime('23:59')) } });
const toIdParams = ({ id }) => ({ params: { id } });

export const CONTENT_ROUTES = [
  { route: 'GET /circles/:circleId/reminders', allowed: PARTICIPANTS },
  { route: 'GET /circles/:circleId/reminders/unsynced-deletions', allowed: MEMBERS },
  {
    route: 'POST /circles/:circleId/reminders',
    allowed: MEMBERS,
    status: 201,
    prepareInput: () => ({
      body: buildReminderInput({ id: randomUUID(), note: 'One', active: true }),
    }),
  },
  {
    route: 'PATCH /circles/:circleId/reminders/:id',
    allowed: MEMBERS,
    async prepareInput({ circle }) {
      const { id, version } = await createTestReminder(circle);
      return { params: { id }, body: buildReminderInput({ version, note: 'Two', active: false }) };
    },
  },
  {
    route: 'DELETE /circles/:circleId/reminders/:id',
    allowed: MEMBERS,
    status: 204,
    prepareInput: async ({ circle }) => toIdParams(await createTestReminder(circle)),
  },

  {
    route: 'GET /circles/:circleId/occurrences',
    allowed: CONFIRMATION_READERS,
    prepareInput: prepareRangeQuery,
  },
  {
    route: 'PUT /circles/:circleId/occurrences/:id',
    allowed: ['tablet'],
    async prepareInput({ circle }) {
      const { id, circleId, ...occurrence } = await createTestOccurrence(circle);
      const videoPath = await uploadTestVideo(circle);
      const confirmation = { state: 'done', confirmedBy: 'video', confirmedAt: NOW, videoPath };
      return { params: { id }, body: { ...occurrence, ...confirmation, rangAt: NOW, revision: 1 } };
    },
  },
  {
    route: 'GET /circles/:circleId/history/week',
    allowed: CONFIRMATION_READERS,
    prepareInput: () => ({ query: { lastDate: TEST_DATE } }),
  },
  { route: 'GET /circles/:circleId/history/recent', allowed: CONFIRMATION_READERS },

  { route: 'GET /circles/:circleId/todos', allowed: PARTICIPANTS },
  {
    route: 'POST /circles/:circleId/todos',
    allowed: PARTICIPANTS,
    status: 201,
    prepareInput: () => ({ body: { id: randomUUID(), text: 'Buy bread' } }),
  },
  {
    route: 'PATCH /circles/:circleId/todos/:id',
    allowed: PARTICIPANTS,
    prepareInput: async ({ circle }) => ({
      ...toIdParams(await createTestTodo(circle)),
      body: { text: 'Buy tea', done: true, completedAt: NOW },
    }),
  },
  {
    route: 'DELETE /circles/:circleId/todos/:id',
    allowed: PARTICIPANTS,
    prepareInput: async ({ circle }) => toIdParams(await createTestTodo(circle)),
  },

  { route: 'GET /circles/:circleId/calls', allowed: PARTICIPANTS, prepareInput: prepareRangeQuery },
  {
    route: 'POST /circles/:circleId/call-requests',
    allowed: ['tablet'],
    status: 204,
    prepareInput: ({ circle }) => ({
      body: { id: randomUUID(), requestedAt: NOW, contactId: circle.owner.id, isEmergency: false },
    }),
  },

  {
    route: 'POST /assistant/turn',
    allowed: PAIRED_TABLETS,
    prepareInput: () => ({ body: { text: 'Hello', language: 'en', routinePrompt: 'Good day' } }),
  },
  { route: 'GET /circles/:circleId/routines', allowed: PARTICIPANTS },
  {
    route: 'PUT /circles/:circleId/routines/:id',
    allowed: MEMBERS,
    prepareInput: async ({ circle }) => ({
      ...toIdParams((await putTestRoutine(circle).expect(200)).body),
      body: { kind: 'custom', time: '09:00', days: [1], active: true, prompt: 'Good day' },
    }),
  },
  {
    route: 'DELETE /circles/:circleId/routines/:id',
    allowed: MEMBERS,
    status: 204,
    prepareInput: async ({ circle }) => toIdParams((await putTestRoutine(circle).expect(200)).body),
  },
  {
    route: 'GET /circles/:circleId/routine-runs',
    allowed: CONFIRMATION_READERS,
    prepareInput: prepareRangeQuery,
  },
  {
    route: 'PUT /circles/:circleId/routine-runs/:id',
    allowed: ['tablet'],
    status: 204,
    async prepareInput({ circle }) {
      const { id: routineId, kind } = (await putTestRoutine(circle).expect(200)).body;
      const body = { routineId, kind, ranAt: NOW, outcome: 'completed' };
      return { params: { id: randomUUID() }, body };
    },
  },

  {
    route: 'GET /cities',
    allowed: ACCOUNTS,
    prepareInput: () => ({ query: { query: 'Madrid', locale: 'en' } }),
  },
  {
    route: 'PUT /circles/:circleId/city',
    allowed: MEMBERS,
    prepareInput: () => ({ body: { cityId: CITY_IDS.madrid } }),
  },
  { route: 'GET /circles/:circleId/weather', allowed: PARTICIPANTS },

  {
    route: 'POST /media',
    allowed: PARTICIPANTS,
    status: 201,
    prepareInput: ({ circle, principal }) => ({
      body: { circleId: circle.id },
      file: principal.deviceToken ? buildMp4() : SINGLE_PIXEL_PNG,
    }),
  },
  {
    route: 'GET /media/:id',
    allowed: PARTICIPANTS,
    prepareInput: async ({ circle }) => ({
      params: { id: getMediaId((await createTestPhoto(circle)).path) },
    }),
  },
  { route: 'GET /circles/:circleId/photos', allowed: PARTICIPANTS },
  {
    route: 'POST /circles/:circleId/photos',
    allowed: MEMBERS,
    status: 201,
    prepareInput: async ({ circle }) => ({
      body: { path: (await uploadImage(circle).expect(201)).body.path, caption: 'Beach' },
    }),
  },
  {
    route: 'DELETE /circles/:circleId/photos/:id',
    // `member` is the sender.
    allowed: ['member', 'owner'],
    status: 204,
    prepareInput: async ({ circle, principals }) =>
      toIdParams(await createTestPhoto(circle, null, principals.member)),
  },

  { route: 'GET /circles/:circleId/media-items', allowed: PARTICIPANTS },
  {
    route: 'PUT /circles/:circleId/media-items/:id',
    allowed: MEMBERS,
    prepareInput: async ({ circle }) => ({
      ...toIdParams((await saveTestMediaItem(circle).expect(200)).body),
      body: { kind: 'music', title: 'Waltz', sourceRef: 'https://media.example/waltz.mp3' },
    }),
  },
  {
    route: 'DELETE /circles/:circleId/media-items/:id',
    allowed: MEMBERS,
    status: 204,
    prepareInput: async ({ circle }) =>
      toIdParams((await saveTestMediaItem(circle).expect(200)).body),
  },
];
