import { mdiDeleteOutline, mdiFlagTriangle, mdiPencilOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button, Card, confirm, Heading, Notice, Page, Row, Text } from '@/components/common';
import { CourseGate } from '@/components/course/CourseGate';
import { PrintedCard } from '@/components/course/PrintedCard';
import { TeesSheet } from '@/components/course/TeesSheet';
import { may } from '@/contract/may';
import type { Course, Tee } from '@/contract/records';
import { teesAuthor } from '@/contract/teeCards';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useSubmit } from '@/hooks/useSubmit';
import { courseSummary, teeSummary } from '@/presenters/course/listing';
import { locationText } from '@/presenters/course/location';

function CoursePage({ course }: { course: Course }): ReactElement {
  const { id } = course;
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const actor = useView((view) => view.profile);
  const [sheet, setSheet] = useState<{ saved?: Tee }>();
  const close = () => setSheet(undefined);
  const mayEdit = may('editCourse', { actor, course });

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: `Delete ${course.name}?`,
      message: 'It leaves the course list. Its rounds stay, and whoever has played it can play it again.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed && submit('deleteCourse', id, {})) navigation.popTo('Home', { tab: 'courses' });
  }

  return (
    <Page
      title={course.name}
      subtitle={courseSummary(course)}
      right={
        mayEdit && (
          <Button
            variant="outlined"
            inBar
            icon={mdiPencilOutline}
            label="Edit"
            onPress={() => navigation.navigate('EditCourse', { id })}
          />
        )
      }
      action={{ label: 'Add tees', onPress: () => setSheet({}) }}
    >
      {course.deleted && (
        <Notice message="This course was deleted from the list. Whoever has played it still can." />
      )}
      <PrintedCard course={course} />
      <Heading title="Tees" />
      <Card flush>
        {course.tees.map((tee) => (
          <Row
            key={tee.id}
            icon={mdiFlagTriangle}
            title={tee.name}
            subtitle={teeSummary(tee)}
            onPress={teesAuthor(course, tee) === actor.id ? () => setSheet({ saved: tee }) : undefined}
          />
        ))}
      </Card>
      {locationText(course) !== '' && (
        <Text variant="detail" selectable>
          Location: {locationText(course)}
        </Text>
      )}
      {mayEdit && <Button variant="danger" icon={mdiDeleteOutline} label="Delete course" onPress={remove} />}
      {sheet && <TeesSheet course={course} saved={sheet.saved} onSaved={close} onClose={close} />}
    </Page>
  );
}

export function CourseScreen({ route }: ScreenProps<'Course'>): ReactElement {
  return <CourseGate id={route.params.id}>{(course) => <CoursePage course={course} />}</CourseGate>;
}
