import type { WeatherProvider } from '../../apps/server/src/weather/weatherProvider';

const TEMPERATURES = {
  celsius: { currentTemperature: 15, maxTemperature: 20, minTemperature: 10 },
  fahrenheit: { currentTemperature: 59, maxTemperature: 68, minTemperature: 50 },
};

/** Returns the same forecast for every location and day. */
export const fakeWeatherProvider: WeatherProvider = {
  getForecast: async ({ temperatureUnit }) => ({
    condition: 'partlyCloudy',
    ...TEMPERATURES[temperatureUnit],
  }),
};
