import { z } from 'zod';

import { createTextSchema } from '../api/fields';
import { localeSchema } from '../i18n/locale';

export type WeatherCondition =
  | 'clear'
  | 'partlyCloudy'
  | 'cloudy'
  | 'fog'
  | 'drizzle'
  | 'freezingRain'
  | 'rain'
  | 'snow'
  | 'thunderstorm';

/** Today's weather, in whole degrees of the unit that the city's country uses. */
export interface Forecast {
  condition: WeatherCondition;
  currentTemperature: number;
  maxTemperature: number;
  minTemperature: number;
}

export interface City {
  /** The GeoNames id. */
  id: number;
  name: string;
  /** A state or province abbreviation, in the countries that have them. */
  regionCode: string | null;
  countryCode: string;
  population: number;
  latitude: number;
  longitude: number;
}

export interface CitySearchResult extends City {
  countryName: string;
}

export interface CircleWeather {
  /** False when the server has no `WEATHER_BASE_URL`. */
  hasProvider: boolean;
  city: City | null;
  /** Null without a provider or city, and when the provider fails. */
  forecast: Forecast | null;
}

export const MAX_CITY_QUERY_LENGTH = 80;

export const citySearchSchema = z.object({
  query: createTextSchema(2, MAX_CITY_QUERY_LENGTH),
  locale: localeSchema.default('en'),
});
export type CitySearchInput = z.infer<typeof citySearchSchema>;

export const citySelectionSchema = z.object({ cityId: z.int32() });

export interface WeatherEvents {
  'city:changed': (selection: { circleId: string; city: City }) => void;
}
