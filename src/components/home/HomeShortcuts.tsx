import { mdiAccountGroup, mdiGolfTee } from '@mdi/js';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, type Action } from '@/components/common';
import type { Group } from '@/contract/records';
import { useAppNavigation } from '@/hooks/routes';
import { space } from '@/theme';

export function HomeShortcuts({ track, groups }: { track: Action; groups: Group[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.shortcuts}
    >
      <Button variant="outlined" icon={mdiGolfTee} {...track} />
      {groups.map(({ id, name }) => (
        <Button
          key={id}
          variant="outlined"
          icon={mdiAccountGroup}
          label={name}
          aria-label={`Group: ${name}`}
          onPress={() => navigation.navigate('Group', { id })}
          style={styles.group}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  shortcuts: { gap: space.sm, paddingHorizontal: space.lg },
  group: { maxWidth: 300 },
});
