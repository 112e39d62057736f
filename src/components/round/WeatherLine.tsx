import {
  mdiCalendarClock,
  mdiCloudQuestionOutline,
  mdiWeatherCloudy,
  mdiWeatherFog,
  mdiWeatherLightningRainy,
  mdiWeatherPartlyCloudy,
  mdiWeatherPouring,
  mdiWeatherSnowy,
  mdiWeatherSunny,
  mdiWeatherWindy,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/common';
import type { Round, WeatherSymbol } from '@/contract/records';
import { useForecast } from '@/hooks/useForecast';
import { weatherText } from '@/services/weather/forecasts';
import { space, type ColorName } from '@/theme';

const skies: Record<WeatherSymbol, { icon: string; name: string }> = {
  sun: { icon: mdiWeatherSunny, name: 'Sunny' },
  'partly-cloudy': { icon: mdiWeatherPartlyCloudy, name: 'Partly cloudy' },
  cloud: { icon: mdiWeatherCloudy, name: 'Cloudy' },
  rain: { icon: mdiWeatherPouring, name: 'Rain' },
  storm: { icon: mdiWeatherLightningRainy, name: 'Thunderstorms' },
  snow: { icon: mdiWeatherSnowy, name: 'Snow' },
  fog: { icon: mdiWeatherFog, name: 'Fog' },
  wind: { icon: mdiWeatherWindy, name: 'Windy' },
};

const absences = {
  not_available_yet: { icon: mdiCalendarClock, text: 'Forecast not available yet' },
  no_data: { icon: mdiCloudQuestionOutline, text: 'No forecast for this tee time' },
};

interface Props {
  round: Round;
  /** `onFeature` on a dark green card. */
  color?: ColorName;
}

export function WeatherLine({ round, color = 'onSurface' }: Props): ReactElement | null {
  const forecast = useForecast(round);
  if (!forecast) return null;
  const known = forecast.status === 'available';
  return (
    <View style={styles.line}>
      {known ? (
        <View accessible role="img" aria-label={skies[forecast.symbol].name}>
          <Icon path={skies[forecast.symbol].icon} color={color} />
        </View>
      ) : (
        <Icon path={absences[forecast.status].icon} color={color} />
      )}
      <Text color={color} style={styles.words}>
        {known ? weatherText(forecast) : absences[forecast.status].text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
});
