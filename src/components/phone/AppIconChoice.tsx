import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Card, Heading, Notice, ToggleRow } from '@/components/common';
import { useAttempt } from '@/hooks/useAttempt';
import { chooseAppIcon, currentAppIcon, isAppIconFixed } from '@/services/device/appIcon';
import { radius } from '@/theme';
import classic from '../../../assets/icons/classic.png';
import fairway from '../../../assets/icons/fairway.png';
import midnight from '../../../assets/icons/midnight.png';
import sundayGold from '../../../assets/icons/sunday-gold.png';

const icons = [
  { icon: 'Classic', title: 'Classic', picture: classic },
  { icon: 'Midnight', title: 'Midnight', picture: midnight },
  { icon: 'Fairway', title: 'Fairway', picture: fairway },
  { icon: 'SundayGold', title: 'Sunday Gold', picture: sundayGold },
] as const;

export function AppIconChoice(): ReactElement {
  // The attempt also redraws this once the icon has changed.
  const { run, problem } = useAttempt();
  const current = currentAppIcon();
  const fixed = isAppIconFixed();
  return (
    <>
      <Heading title="App icon" />
      {problem && <Notice tone="error" message={problem} />}
      {fixed && <Notice message="To change it again, close the app and open it by its new icon." />}
      <Card flush aria-label="App icon">
        {icons.map(({ icon, title, picture }) => (
          <ToggleRow
            key={icon}
            kind="radio"
            title={title}
            value={icon === current}
            disabled={fixed}
            onChange={() => run(() => chooseAppIcon(icon))}
            trailing={<Image aria-hidden source={picture} style={styles.picture} />}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ picture: { width: 44, height: 44, borderRadius: radius.chip } });
