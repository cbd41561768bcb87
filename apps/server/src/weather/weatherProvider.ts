import type { Forecast, WeatherCondition } from '@kinbell/domain';
import { z } from 'zod';

import type { ServerConfig } from '../config';

const FORECAST_TIMEOUT_MS = 3000;

/** The WMO weather interpretation codes of each condition. */
const WEATHER_CODES: Record<WeatherCondition, number[]> = {
  clear: [0, 1],
  partlyCloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  freezingRain: [56, 57, 66, 67],
  rain: [61, 63, 65, 80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

export interface ForecastRequest {
  latitude: number;
  longitude: number;
  timezone: string;
  temperatureUnit: 'celsius' | 'fahrenheit';
}

export interface WeatherProvider {
  /** Rejects on an error response, missing data or a timeout. */
  getForecast(request: ForecastRequest): Promise<Forecast>;
}

const forecastResponseSchema = z.object({
  current: z.object({ temperature_2m: z.number() }),
  daily: z.object({
    weather_code: z.tuple([z.number()]),
    temperature_2m_max: z.tuple([z.number()]),
    temperature_2m_min: z.tuple([z.number()]),
  }),
});

function getCondition(weatherCode: number): WeatherCondition {
  const entry = Object.entries(WEATHER_CODES).find(([, codes]) => codes.includes(weatherCode));
  if (!entry) throw new Error(`weather_code must be a WMO code, received ${weatherCode}`);
  return entry[0] as WeatherCondition;
}

/** Connects to the Open-Meteo server at `WEATHER_BASE_URL`. Returns null when it is unset. */
export function createWeatherProvider({
  WEATHER_BASE_URL,
}: Pick<ServerConfig, 'WEATHER_BASE_URL'>): WeatherProvider | null {
  if (!WEATHER_BASE_URL) return null;
  const forecastUrl = `${WEATHER_BASE_URL.replace(/\/$/, '')}/v1/forecast`;

  return {
    async getForecast({ latitude, longitude, timezone, temperatureUnit }) {
      const query = new URLSearchParams({
        latitude: String(latitude),
        longitude: String(longitude),
        timezone,
        temperature_unit: temperatureUnit,
        current: 'temperature_2m',
        daily: 'weather_code,temperature_2m_max,temperature_2m_min',
        forecast_days: '1',
      });
      const response = await fetch(`${forecastUrl}?${query}`, {
        signal: AbortSignal.timeout(FORECAST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`WEATHER_BASE_URL returned status ${response.status}`);
      const { current, daily } = forecastResponseSchema.parse(await response.json());
      return {
        condition: getCondition(daily.weather_code[0]),
        currentTemperature: Math.round(current.temperature_2m),
        maxTemperature: Math.round(daily.temperature_2m_max[0]),
        minTemperature: Math.round(daily.temperature_2m_min[0]),
      };
    },
  };
}
