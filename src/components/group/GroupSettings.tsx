import { mdiExitToApp } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Card, confirm, Row, Sheet, TextField } from '@/components/common';
import { HandicapSwitch } from '@/components/league/HandicapSwitch';
import type { Group } from '@/contract/records';
import { groupDetailsSchema } from '@/contract/schemas/group';
import { fieldProblems } from '@/contract/schemas/parse';
import { useAppNavigation } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useFields } from '@/hooks/useFields';
import { useMay } from '@/hooks/useMay';
import { useSubmit } from '@/hooks/useSubmit';

interface Props {
  group: Group;
  onClose: () => void;
}

export function GroupSettings({ group, onClose }: Props): ReactElement {
  const mayEdit = useMay('editGroup', { group });
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const profileId = useView(({ profile }) => profile.id);
  const { typed, field, passes } = useFields({ name: group.name });

  function rename(): void {
    if (passes(fieldProblems(groupDetailsSchema, typed)) && submit('editGroup', group.id, typed)) onClose();
  }

  async function leave(): Promise<void> {
    const agreed = await confirm({
      title: `Leave ${group.name}?`,
      message:
        group.memberIds.length === 1
          ? 'You are its only member, so the group and its tournaments will be gone for good.'
          : 'Its tournaments leave your history, and your own scores stay in your stats. You will need an invite link to come back.',
      confirmLabel: 'Leave',
      danger: true,
    });
    if (agreed && submit('removePlayer', group.id, { playerKey: profileId })) navigation.popTo('Home');
  }

  return (
    <Sheet title="Group settings" onClose={onClose}>
      {mayEdit && (
        <>
          <TextField label="Group name" autoComplete="off" onSubmitEditing={rename} {...field('name')} />
          <Button variant="tonal" label="Rename" onPress={rename} />
        </>
      )}
      <Card flush>
        {mayEdit && <HandicapSwitch group={group} />}
        <Row danger icon={mdiExitToApp} title="Leave group" trailing={null} onPress={leave} />
      </Card>
    </Sheet>
  );
}
