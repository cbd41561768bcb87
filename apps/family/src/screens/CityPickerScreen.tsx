import { type CitySearchResult, citySearchSchema, MAX_CITY_QUERY_LENGTH } from '@kinbell/domain';
import { EmptyState, LoadingState, useLocale, useMessages } from '@kinbell/ui';
import { skipToken } from '@reduxjs/toolkit/query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useCircle } from '../circles/CircleContext';
import { ErrorBanner } from '../forms/ErrorBanner';
import { TextField } from '../forms/TextField';
import { useRequest } from '../forms/useRequest';
import { MenuRow } from '../layout/MenuRow';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { weatherMessages } from '../locales/weatherMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useServices } from '../state/hooks';
import { formatCityName } from '../weather/formatCityName';
import { useSearchCitiesQuery } from '../weather/weatherQueries';

const SEARCH_DEBOUNCE_MS = 300;

export function CityPickerScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const { api, clock, invalidateQueries } = useServices();
  const circle = useCircle();
  const locale = useLocale();
  const t = useMessages(weatherMessages);
  const { runRequest, isBusy, errorCode } = useRequest();
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');
  useEffect(
    () => clock.setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS),
    [clock, text]
  );
  const searchInput = citySearchSchema.safeParse({ query: debouncedText, locale }).data;
  const query = useSearchCitiesQuery(searchInput ?? skipToken);

  async function selectCity(cityId: number): Promise<void> {
    await api.weather.setCity(circle.id, cityId);
    invalidateQueries('city:changed');
    if (navigation.isFocused()) navigation.goBack();
  }

  function renderCities(cities: CitySearchResult[]): ReactNode {
    if (isBusy) return <LoadingState />;
    if (cities.length === 0) {
      return <EmptyState icon={MapPin} title={t('noResults')} message={t('noResultsHint')} />;
    }
    return cities.map(city => {
      const population = t('population', { population: city.population.toLocaleString(locale) });
      return (
        <MenuRow
          key={city.id}
          icon={MapPin}
          title={formatCityName(city)}
          description={
            city.population > 0 ? `${city.countryName} · ${population}` : city.countryName
          }
          onPress={() => runRequest(() => selectCity(city.id))}
        />
      );
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={errorCode && <ErrorBanner errorCode={errorCode} />}
    >
      <TextField
        autoFocus
        autoCorrect={false}
        label={t('searchLabel', { name: circle.seniorName })}
        hint={t('searchHint')}
        placeholder={t('searchPlaceholder')}
        maxLength={MAX_CITY_QUERY_LENGTH}
        returnKeyType="search"
        value={text}
        onChange={setText}
      />
      {searchInput && (
        <QueryContent query={query}>{({ items }) => renderCities(items)}</QueryContent>
      )}
    </Screen>
  );
}
