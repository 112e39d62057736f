import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createURL } from 'expo-linking';
import { createLiveActivity, type LiveActivityFactory, type LiveActivityLayout } from 'expo-widgets';
import type { MatchState } from './widgetContent';
import { widgetColors, type WidgetLook } from './widgetLook';

type Props = MatchState & Pick<WidgetLook, 'colors'>;

/** Runs as text in the widget's own process: it sees its props and SwiftUI, and nothing else of this file. */
function layout(props: Props): LiveActivityLayout {
  'widget';
  const { colors } = props;
  const flag = <Image systemName="flag.fill" color={colors.quiet} />;
  const status = (size: number) => (
    <Text
      modifiers={[
        font({ size, weight: 'bold' }),
        foregroundStyle(colors.ink),
        lineLimit(1),
        minimumScaleFactor(0.6),
      ]}
    >
      {props.status}
    </Text>
  );
  const summary = (
    <HStack spacing={12} modifiers={[padding({ all: 16 })]}>
      <VStack alignment="leading" spacing={2}>
        <Text modifiers={[font({ size: 16, weight: 'bold' }), foregroundStyle(colors.ink), lineLimit(1)]}>
          {props.title}
        </Text>
        <Text modifiers={[font({ size: 14 }), foregroundStyle(colors.quiet), lineLimit(1)]}>
          {props.detail}
        </Text>
      </VStack>
      <Spacer />
      {status(26)}
    </HStack>
  );
  return {
    banner: <VStack modifiers={[activityBackgroundTint(colors.ground)]}>{summary}</VStack>,
    compactLeading: flag,
    compactTrailing: status(14),
    minimal: flag,
    expandedBottom: summary,
  };
}

let activities: LiveActivityFactory<Props> | undefined;
/** An activity's link is fixed when it starts. */
let startedPath: string | undefined;

/** Null ends the activity. One that the user has swiped away stays away while the app runs. */
export async function showMatch(match: MatchState | null): Promise<void> {
  activities ??= createLiveActivity('Match', layout);
  const running = activities.getInstances();
  const props = match && { ...match, colors: widgetColors };
  if (props && props.path === startedPath) {
    await Promise.all(running.map((activity) => activity.update(props)));
    return;
  }
  startedPath = undefined;
  await Promise.all(running.map((activity) => activity.end('immediate')));
  if (!props) return;
  activities.start(props, createURL(props.path));
  startedPath = props.path;
}
