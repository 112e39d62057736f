import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createURL } from 'expo-linking';
import { createWidget, type Widget } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetContent, WidgetEntry } from './widgetContent';
import { widgetColors, type WidgetLook } from './widgetLook';
import { WIDGET_NAME } from './widgetName';

/** Runs as text in the widget's own process: it sees its props and SwiftUI, and nothing else of this file. */
function layout(props: (WidgetContent & WidgetLook) | { colors?: undefined }): ReactElement {
  'widget';
  if (!props.colors) return <Text modifiers={[containerBackground('clear', 'widget')]}>Golf Tracker</Text>;
  const { colors } = props;
  const heading = [font({ size: 12, weight: 'bold' }), foregroundStyle(colors.quiet), lineLimit(1)];
  const line = [font({ size: 14 }), foregroundStyle(colors.ink), lineLimit(1)];
  const column = [frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' })];
  return (
    <HStack spacing={16} modifiers={[containerBackground(colors.ground, 'widget'), widgetURL(props.url)]}>
      <VStack alignment="leading" spacing={4} modifiers={column}>
        <Text modifiers={heading}>{props.heading}</Text>
        <Text modifiers={[font({ size: 17, weight: 'bold' }), foregroundStyle(colors.ink), lineLimit(2)]}>
          {props.title}
        </Text>
        {props.details.map((detail, place) => (
          <Text key={place} modifiers={line}>
            {detail}
          </Text>
        ))}
      </VStack>
      {props.leaders.length > 0 && (
        <VStack alignment="leading" spacing={6} modifiers={column}>
          <Text modifiers={heading}>{props.season}</Text>
          {props.leaders.map((leader, place) => (
            <HStack key={place}>
              <Text modifiers={line}>{leader.player}</Text>
              <Spacer />
              <Text modifiers={line}>{leader.points}</Text>
            </HStack>
          ))}
        </VStack>
      )}
    </HStack>
  );
}

let widget: Widget<WidgetContent & WidgetLook>;

export function registerWidget(): void {
  widget = createWidget<WidgetContent & WidgetLook>(WIDGET_NAME, layout);
}

export async function showWidget(timeline: WidgetEntry[]): Promise<void> {
  widget.updateTimeline(
    timeline.map(({ from, content }) => ({
      date: new Date(from ?? Date.now()),
      props: { ...content, colors: widgetColors, url: createURL(content.path) },
    })),
  );
}
