import {
  mdiCalendarClock,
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
import { StyleSheet } from 'react-native';
import { Box, Icon, Text } from '@/components/common';
import type { Round, WeatherSymbol } from '@/contract/records';
import { useForecast } from '@/hooks/useForecast';
import { useNow } from '@/hooks/useNow';
import { weatherText } from '@/presenters/agenda/forecasts';
import { ageText } from '@/presenters/results/age';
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

interface Props {
  round: Round;
  /** `onFeature` on a dark green card. */
  color?: ColorName;
}

export function WeatherLine({ round, color = 'onSurface' }: Props): ReactElement | null {
  const forecast = useForecast(round);
  const now = useNow();
  if (!forecast || forecast.status === 'no_data') return null;
  const known = forecast.status === 'available';
  const age = known && forecast.loadedAt && ageText(now - Date.parse(forecast.loadedAt));
  return (
    <Box style={styles.line}>
      {known ? (
        <Box accessible role="img" aria-label={skies[forecast.symbol].name}>
          <Icon path={skies[forecast.symbol].icon} color={color} />
        </Box>
      ) : (
        <Icon path={mdiCalendarClock} color={color} />
      )}
      <Box style={styles.words}>
        <Text color={color}>{known ? weatherText(forecast) : 'Forecast not available yet'}</Text>
        {!!age && <Text variant="caption" color={color}>{`Updated ${age}`}</Text>}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
});
