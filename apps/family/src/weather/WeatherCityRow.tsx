import { Banner, useMessages } from '@kinbell/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
import { MenuRow } from '../layout/MenuRow';
import { weatherMessages } from '../locales/weatherMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { formatCityName } from './formatCityName';
import { useGetWeatherQuery } from './weatherQueries';

export function WeatherCityRow(): ReactElement {
  const navigation = useFamilyNavigation();
  const t = useMessages(weatherMessages);
  const weather = useGetWeatherQuery(useCircle().id).currentData;
  if (weather?.hasProvider === false) {
    return <Banner tone="warning" icon={CloudOff} message={t('noProvider')} />;
  }
  return (
    <MenuRow
      icon={MapPin}
      title={t('title')}
      description={weather && (weather.city ? formatCityName(weather.city) : t('noCity'))}
      onPress={() => navigation.navigate('CityPicker')}
    />
  );
}
