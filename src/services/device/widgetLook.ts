import { lightPalette } from '@/theme/palette';

type Hex = `#${string}`;

/** The widgets and the live activity are dark green by day and by night, like the card of the next round. */
export const widgetColors = {
  ground: lightPalette.feature as Hex,
  ink: lightPalette.onFeature as Hex,
  quiet: lightPalette.onFeatureVariant as Hex,
};

/** What an iOS layout must be handed, since it cannot import. */
export interface WidgetLook {
  colors: typeof widgetColors;
  url: string;
}
