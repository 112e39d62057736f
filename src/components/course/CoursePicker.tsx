import { mdiPlus } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Chips, SearchField, Sheet, Text } from '@/components/common';
import type { Course } from '@/contract/records';
import { useAppNavigation } from '@/hooks/routes';
import { useCourseSearch } from '@/hooks/useCourseSearch';
import { teeFigures, teesOnOffer, usualTee } from '@/presenters/course/listing';
import { space } from '@/theme';
import { CourseResults } from './CourseResults';
import { TeesSheet } from './TeesSheet';

interface Props {
  chosen: Course | undefined;
  teeId: string | undefined;
  onChoose: (courseId: string, teeId: string) => void;
  onClose: () => void;
}

export function CoursePicker({ chosen, teeId, onChoose, onClose }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [addingTees, setAddingTees] = useState(false);
  const search = useCourseSearch(query);
  const name = query.trim();

  function pick(course: Course): void {
    onChoose(course.id, (course.id === chosen?.id && teeId) || usualTee(course, search.played).id);
  }

  function addCourse(): void {
    onClose();
    navigation.navigate('NewCourse', { from: 'picker', ...(name && { name }) });
  }

  return (
    <Sheet
      tall
      title="Course"
      onClose={onClose}
      pinned={<SearchField label="Search by name or town" value={query} onChangeText={setQuery} />}
      action={{ label: 'Add course', icon: mdiPlus, onPress: addCourse }}
    >
      {chosen && !name && (
        <Card style={styles.tees}>
          <Text variant="strong">Tees at {chosen.name}</Text>
          <Chips
            label="Tees"
            options={teesOnOffer(chosen, teeId, search.played.get(chosen.id)).map((tee) => ({
              value: tee.id,
              label: `${tee.name} · ${teeFigures(tee)}`,
            }))}
            value={teeId}
            onChange={(id) => onChoose(chosen.id, id)}
          />
          <Button variant="text" icon={mdiPlus} label="Add tees" onPress={() => setAddingTees(true)} />
        </Card>
      )}
      <CourseResults query={query} search={search} onPick={pick} />
      {chosen && addingTees && (
        <TeesSheet
          course={chosen}
          onSaved={(id) => onChoose(chosen.id, id)}
          onClose={() => setAddingTees(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ tees: { gap: space.sm, paddingBottom: space.xs } });
