import { afterEach, beforeAll, describe, expect, it } from 'vitest';

import { rateLimits } from '../../apps/server/src/http/rateLimitTables';
import { prepareRequest, ROUTE_TABLE, sendRequest } from '../support/access/routeTable';
import { createScenario } from '../support/access/scenario';
import { setUpTestApp } from '../support/setUpTestApp';

const app = setUpTestApp();
let sharedScenario;

beforeAll(async () => {
  sharedScenario = await createScenario(app);
});
afterEach(() => app.context.db.delete(rateLimits));

/** The invalid values that a path, a query and a multipart field can also carry. */
function listInvalidStrings(field, validValue) {
  return [
    `${validValue}\0`,
    'x'.repeat(3000),
    ...(/^id$|Id$/.test(field) ? ['42', `${validValue}0`] : []),
    ...(field === 'timezone' ? ['Mars/Olympus_Mons'] : []),
    ...(/^\d{4}-\d\d-\d\d/.test(validValue)
      ? ['0000', '275761'].map(year => year + validValue.slice(4))
      : []),
  ];
}

function listInvalidJsonValues(field, validValue) {
  const wrongTypes = [[[]], { nested: {} }, typeof validValue === 'string' ? true : 'text'];
  const hugeNumbers = [2 ** 31, -(2 ** 53), 1e308];
  const values = [...wrongTypes, ...hugeNumbers];
  if (typeof validValue === 'string') {
    return [...values, `${validValue}\uD800`, ...listInvalidStrings(field, validValue)];
  }
  if (typeof validValue !== 'object' || validValue === null) return values;
  const [key, element] = Object.entries(validValue)[0];
  const wrapElement = value => (Array.isArray(validValue) ? [value] : { [key]: value });
  return [...values, ...listInvalidJsonValues(key, element).map(wrapElement)];
}

/** Values that a schema may accept, at the limits of what the database can store. */
function listBoundaryValues(_field, validValue) {
  if (typeof validValue === 'number') return [undefined, null, -1, 0.5, 2 ** 31 - 1];
  if (!/^\d{4}-\d\d-\d\d/.test(validValue)) return [undefined, null, '', []];
  return [
    undefined,
    null,
    '1000-01-01',
    '2999-12-31',
    '1000-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59-23:59',
  ];
}

/** Lists copies of `request`, each with one field of `part` set to one of `listValues`. */
function listVariants(request, part, listValues) {
  return Object.entries(request[part] ?? {}).flatMap(([field, validValue]) =>
    listValues(field, validValue).map(value => ({
      field,
      label: `${part}.${field} = ${JSON.stringify(value)}`.slice(0, 100),
      request: { ...request, [part]: { ...request[part], [field]: value } },
    }))
  );
}

describe.each(ROUTE_TABLE.map(row => [row.route, row]))('%s', (route, row) => {
  it('answers malformed JSON with a 400 that names the body', async () => {
    const request = await prepareRequest(row, sharedScenario);
    const { status, body } = await sendRequest({ ...request, body: '{"title":', file: undefined });
    expect([status, body.error?.message]).toEqual([400, 'body: must be a valid JSON object']);
  });

  if (!row.prepareInput && !route.includes(':')) return;

  it('answers each invalid value with a 400 that names its field', async () => {
    const validRequest = await prepareRequest(row, sharedScenario);
    const variants = [
      ...listVariants(validRequest, 'params', listInvalidStrings),
      ...listVariants(validRequest, 'query', listInvalidStrings),
      ...listVariants(validRequest, 'query', (_field, value) => [[value, value]]),
      ...listVariants(
        validRequest,
        'body',
        validRequest.file ? listInvalidStrings : listInvalidJsonValues
      ),
    ];
    if (validRequest.file) {
      variants.push({
        field: 'file',
        label: 'no file',
        request: { ...validRequest, file: undefined },
      });
    }
    expect.hasAssertions();
    for (const { field, label, request } of variants) {
      const { status, body } = await sendRequest(request);
      expect
        .soft(`${status} ${body.error?.message}`, label)
        .toMatch(new RegExp(`^400 ${field}[:.]`));
    }
  });

  if (!row.prepareInput) return;

  it('answers missing and boundary values without a 5xx', async () => {
    const scenario = row.altersAccess ? await createScenario(app) : sharedScenario;
    const validRequest = await prepareRequest(row, scenario);
    const jsonRequest = { ...validRequest, file: undefined };
    const variants = [
      ...listVariants(jsonRequest, 'query', listBoundaryValues),
      ...listVariants(jsonRequest, 'body', listBoundaryValues),
      { label: 'no body', request: { ...jsonRequest, body: undefined } },
      { label: 'array body', request: { ...jsonRequest, body: [] } },
    ];
    for (const { label, request } of variants) {
      expect.soft((await sendRequest(request)).status, label).toBeLessThan(500);
    }
  });
});
