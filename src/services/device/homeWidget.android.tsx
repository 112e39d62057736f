import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
} from 'react-native-android-widget';
import { radius, space } from '@/theme/metrics';
import { deviceStore } from '../storage/deviceStore';
import { contentAt, SIGNED_OUT_TIMELINE, type WidgetEntry } from './widgetContent';
import { widgetColors } from './widgetLook';
import { WIDGET_NAME } from './widgetName';

const TIMELINE_KEY = 'widget';

function layout(timeline: WidgetEntry[]): ReactElement {
  const { heading, title, details, season, leaders, path } = contentAt(timeline, Date.now());
  const words = [
    heading,
    title,
    ...details,
    season,
    ...leaders.map(({ player, points }) => `${player} ${points}`),
  ];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: createURL(path) }}
      accessibilityLabel={words.filter(Boolean).join(', ')}
      style={styles.widget}
    >
      <FlexWidget style={styles.column}>
        <TextWidget {...oneLine} text={heading} style={styles.heading} />
        <TextWidget {...oneLine} maxLines={2} text={title} style={styles.title} />
        {details.map((detail, place) => (
          <TextWidget key={place} {...oneLine} text={detail} style={styles.line} />
        ))}
      </FlexWidget>
      {leaders.length > 0 && (
        <FlexWidget style={{ ...styles.column, marginLeft: space.lg }}>
          <TextWidget {...oneLine} text={season} style={styles.heading} />
          {leaders.map(({ player, points }, place) => (
            <FlexWidget key={place} style={styles.leader}>
              <FlexWidget style={styles.column}>
                <TextWidget {...oneLine} text={player} style={styles.line} />
              </FlexWidget>
              <TextWidget text={points} style={styles.line} />
            </FlexWidget>
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

export function registerWidget(): void {
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    const stored = await deviceStore.get(TIMELINE_KEY);
    renderWidget(layout(stored ? JSON.parse(stored) : SIGNED_OUT_TIMELINE));
  });
}

export async function showWidget(timeline: WidgetEntry[]): Promise<void> {
  await deviceStore.set(TIMELINE_KEY, JSON.stringify(timeline));
  await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => layout(timeline) });
}

const oneLine = { maxLines: 1, truncate: 'END' } as const;

const styles = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: 'row',
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: widgetColors.ground,
  },
  column: { flex: 1, width: 0 },
  leader: { width: 'match_parent', flexDirection: 'row', marginTop: space.xs },
  heading: { fontSize: 12, fontWeight: '700', color: widgetColors.quiet },
  title: { fontSize: 17, fontWeight: '700', color: widgetColors.ink },
  line: { fontSize: 14, color: widgetColors.ink },
} as const;
