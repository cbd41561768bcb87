import type {
  CircleWeather,
  City,
  CitySearchInput,
  CitySearchResult,
  ItemList,
} from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface WeatherApi {
  searchCities(input: CitySearchInput): Promise<ItemList<CitySearchResult>>;
  setCity(circleId: string, cityId: number): Promise<City>;
  getWeather(circleId: string): Promise<CircleWeather>;
}

export function createWeatherApi(http: HttpClient): WeatherApi {
  return {
    searchCities: input => http.get('/cities', { params: input }),
    setCity: (circleId, cityId) => http.put(`/circles/${circleId}/city`, { cityId }),
    getWeather: circleId => http.get(`/circles/${circleId}/weather`),
  };
}
