import { mdiFlagTriangle, mdiPencilOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button, Card, Heading, Page, Row, Text } from '@/components/common';
import { AddTees } from '@/components/course/AddTees';
import { CourseGate } from '@/components/course/CourseGate';
import { PrintedCard } from '@/components/course/PrintedCard';
import type { ScreenProps } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { courseSummary, teeSummary } from '@/presenters/course/listing';
import { locationText } from '@/presenters/course/location';

export function CourseScreen({ navigation, route }: ScreenProps<'Course'>): ReactElement {
  const { id } = route.params;
  const profileId = useView((view) => view.profile.id);
  const [addingTees, setAddingTees] = useState(false);
  const close = () => setAddingTees(false);
  return (
    <CourseGate id={id}>
      {(course) => (
        <Page
          title={course.name}
          subtitle={courseSummary(course)}
          right={
            course.createdBy === profileId && (
              <Button
                variant="outlined"
                icon={mdiPencilOutline}
                label="Edit"
                onPress={() => navigation.navigate('EditCourse', { id })}
              />
            )
          }
          action={{ label: 'Add tees', onPress: () => setAddingTees(true) }}
        >
          <PrintedCard course={course} />
          <Heading title="Tees" />
          <Card flush>
            {course.tees.map((tee) => (
              <Row key={tee.id} icon={mdiFlagTriangle} title={tee.name} subtitle={teeSummary(tee)} />
            ))}
          </Card>
          {locationText(course) !== '' && (
            <Text variant="detail" selectable>
              Location: {locationText(course)}
            </Text>
          )}
          {addingTees && <AddTees course={course} onAdded={close} onClose={close} />}
        </Page>
      )}
    </CourseGate>
  );
}
