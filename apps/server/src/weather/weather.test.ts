import { describe, expect, it } from 'vitest';

import { createTestCircle } from '../../../../test/fixtures/circles';
import { CITY_IDS, putTestCity } from '../../../../test/fixtures/routines';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { startHttpStub } from '../../../../test/support/startHttpStub';
import { getCircleWeather } from './circleWeather';
import { searchCities } from './citySearch';
import { createWeatherProvider } from './weatherProvider';

const OPEN_METEO_BODY = {
  current: { temperature_2m: 40.6 },
  daily: { weather_code: [61], temperature_2m_max: [45.2], temperature_2m_min: [33.8] },
};

const app = setUpTestApp();

async function getWeatherFrom(baseUrl, cityId = CITY_IDS.newYork) {
  const circle = await createTestCircle(app);
  await putTestCity(circle, cityId).expect(200);
  const weatherProvider = createWeatherProvider({ WEATHER_BASE_URL: baseUrl });
  return getCircleWeather({ ...app.context, weatherProvider }, circle.id);
}

describe('searchCities', () => {
  it.each([
    ['bogota', { name: 'Bogotá', countryName: 'Colombia' }],
    ['LODZ', { name: 'Łódź' }],
    ["xi'an", { name: 'Xi’an' }],
    ['saint louis mo', { name: 'St. Louis', regionCode: 'MO' }],
    ['new york', { name: 'New York City' }],
    ['New York, NY', { name: 'New York City' }],
    ['Portland, ME', { name: 'Portland', regionCode: 'ME' }],
    ['Cordoba, Spain', { name: 'Córdoba', countryCode: 'ES' }],
    ['chica', { name: 'Chicago' }],
  ])('ranks the intended city first for query "%s"', async (query, expectedCity) => {
    expect((await searchCities({ query, locale: 'en' }))[0]).toMatchObject(expectedCity);
  });

  it('returns no city for a query of only punctuation', async () => {
    expect(await searchCities({ query: '%%', locale: 'en' })).toEqual([]);
  });
});

describe('getCircleWeather', () => {
  it('converts an Open-Meteo response', async () => {
    const { url } = await startHttpStub(response => response.json(OPEN_METEO_BODY));
    expect((await getWeatherFrom(url)).forecast).toEqual({
      condition: 'rain',
      currentTemperature: 41,
      maxTemperature: 45,
      minTemperature: 34,
    });
  });

  it.each([
    ['newYork', { latitude: '40.71427', longitude: '-74.00597', temperature_unit: 'fahrenheit' }],
    ['madrid', { latitude: '40.4165', longitude: '-3.70256', temperature_unit: 'celsius' }],
  ])('requests the coordinates and unit of %s', async (cityName, expectedQuery) => {
    const { url, requests } = await startHttpStub(response => response.json(OPEN_METEO_BODY));
    await getWeatherFrom(`${url}/`, CITY_IDS[cityName]);
    expect(requests[0].path).toBe('/v1/forecast');
    expect(requests[0].query).toMatchObject(expectedQuery);
  });

  it.each([
    ['an error', 400, { error: true, reason: 'No data' }],
    ['null values', 200, { ...OPEN_METEO_BODY, current: { temperature_2m: null } }],
  ])('has no forecast when the provider returns %s', async (_description, status, body) => {
    const { url } = await startHttpStub(response => response.status(status).json(body));
    expect(await getWeatherFrom(url)).toMatchObject({ hasProvider: true, forecast: null });
  });

  it('has no forecast without WEATHER_BASE_URL', async () => {
    expect(await getWeatherFrom(undefined)).toMatchObject({ hasProvider: false, forecast: null });
  });
});

it('returns 400 for an unknown cityId', async () => {
  await putTestCity(await createTestCircle(app), -1).expect(400);
});
