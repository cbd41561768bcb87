import type { CircleWeather } from '@kinbell/domain';
import { eq } from 'drizzle-orm';

import { circles } from '../circles/circleTables';
import type { ServerContext } from '../context';
import { circleCities } from './weatherTables';

const FAHRENHEIT_COUNTRY_CODES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'BS', 'BZ', 'KY', 'PW'];

export async function getCircleWeather(
  { db, logger, weatherProvider }: ServerContext,
  circleId: string
): Promise<CircleWeather> {
  const [location] = await db
    .select({ city: circleCities.city, timezone: circles.timezone })
    .from(circleCities)
    .innerJoin(circles, eq(circles.id, circleCities.circleId))
    .where(eq(circleCities.circleId, circleId));
  if (!location || !weatherProvider) {
    return { hasProvider: weatherProvider !== null, city: location?.city ?? null, forecast: null };
  }

  const { city, timezone } = location;
  const { latitude, longitude, countryCode } = city;
  const temperatureUnit = FAHRENHEIT_COUNTRY_CODES.includes(countryCode) ? 'fahrenheit' : 'celsius';
  const forecast = await weatherProvider
    .getForecast({ latitude, longitude, timezone, temperatureUnit })
    .catch((error: unknown) => {
      logger.warn({ err: error, circleId }, 'Fetching the forecast failed');
      return null;
    });
  return { hasProvider: true, city, forecast };
}
