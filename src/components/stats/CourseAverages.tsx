import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Button, Card, Heading, Text } from '@/components/common';
import { Rect, Svg } from '@/components/common/shapes';
import type { PlayerStats } from '@/golf/stats';
import { counted } from '@/golf/words';
import { confined, space, useAppTheme, type ColorName } from '@/theme';

const COURSES_A_PAGE = 8;
const BAR_HEIGHT = 10;

function Bar(props: { label: string; value: number; scale: number; color: ColorName }): ReactElement {
  const { label, value, scale, color } = props;
  const { colors } = useAppTheme();
  const width = `${(100 * Math.max(0, value)) / scale}%`;
  return (
    <Box style={styles.bar}>
      <Text {...confined} variant="detail" style={styles.label}>
        {label}
      </Text>
      <Box style={styles.track}>
        <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
          <Rect width={width} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors[color]} />
        </Svg>
      </Box>
      <Text variant="label" tabular style={styles.value}>
        {value.toFixed(1)}
      </Text>
    </Box>
  );
}

export function CourseAverages({ courses }: Pick<PlayerStats, 'courses'>): ReactElement {
  const [shown, setShown] = useState(COURSES_A_PAGE);
  const scale = Math.max(...courses.flatMap(({ averageGross, averageNet }) => [averageGross, averageNet]));
  return (
    <>
      <Heading title="By course" />
      {courses.slice(0, shown).map((course) => (
        <Card key={`${course.courseId} ${course.holes}`}>
          <Text variant="strong">{course.courseName}</Text>
          <Text variant="detail">
            {counted(course.rounds, 'round')} · {course.holes} holes
            {course.bestGross && ` · best ${course.bestGross.gross}`}
          </Text>
          <Bar label="Average gross" value={course.averageGross} scale={scale} color="outline" />
          <Bar label="Average net" value={course.averageNet} scale={scale} color="fairway" />
        </Card>
      ))}
      {courses.length > shown && (
        <Button variant="text" label="Show more courses" onPress={() => setShown(shown + COURSES_A_PAGE)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { width: 110 },
  track: { flex: 1 },
  value: { minWidth: 44, textAlign: 'right' },
});
